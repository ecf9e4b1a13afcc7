import openApiDocument from '../../openapi.json';
import { PASSWORD } from '../support/accounts.js';
import { VISIT_DATE } from '../support/catalog.js';
import { createOrderRequest, GUEST_CHILD } from '../support/payments.js';

const TEXT = { tr: 'Gösteri', en: 'Show' };
const SESSION = { date: '2027-07-03', startTime: '10:00', endTime: '13:00', capacity: 50 };

export const operations = Object.entries(openApiDocument.paths).flatMap(([path, operationsByMethod]) =>
  Object.entries(operationsByMethod).map(([method, operation]) => ({ path, method, ...operation })),
);

/**
 * Each operation's access policy, and a valid request for the owner (or the venue) of `createResources`.
 *
 * - `public`: needs no token.
 * - `anyUser`, `anyParent`: acts on the caller's own data.
 * - `hiddenResource`: names a resource that the family's restricted adult may not see.
 * - `parentResource`: names a resource that only the family's parents may use.
 * - Any other policy is the scope that an API key needs.
 */
export const OPERATION_CASES = {
  getHealth: ['public'],
  getVenueDetails: ['public'],
  sendEmailCode: ['public', ({ owner }) => ({ body: { email: owner.email } })],
  checkPassword: ['public', () => ({ body: { password: PASSWORD } })],
  signUp: [
    'public',
    ({ newEmail: email, newEmailCode: code }) => ({
      body: { email, code, password: PASSWORD, displayName: 'Test Parent', language: 'tr', termsAccepted: true },
    }),
  ],
  logIn: ['public', ({ owner }) => ({ body: { email: owner.email, password: PASSWORD } })],
  resetPassword: [
    'public',
    ({ newEmail: email, newEmailCode: code }) => ({ body: { email, code, password: PASSWORD } }),
  ],
  getLegalDocument: ['public', () => ({ params: { id: 'terms' }, query: { language: 'tr' } })],
  showTermsPage: ['public'],
  showPrivacyPage: ['public'],
  showDeletionPage: ['public'],
  submitDeletionForm: ['public', ({ owner }) => ({ body: { step: 'email', email: owner.email } })],
  handlePaymentCallback: ['public', ({ order }) => ({ query: { reference: order.paymentRef, signature: 'forged' } })],
  handlePaymentWebhook: ['public', ({ order }) => ({ body: { reference: order.paymentRef } })],

  getMe: ['anyUser'],
  updateMe: ['anyUser', () => ({ body: { displayName: 'Renamed' } })],
  changeEmail: [
    'anyUser',
    ({ newEmail: email, newEmailCode: code }) => ({ body: { email, code, password: PASSWORD } }),
  ],
  changePassword: ['anyUser', () => ({ body: { currentPassword: PASSWORD, newPassword: 'ferry to the islands' } })],
  logOut: ['anyUser'],
  exportMyData: ['anyUser'],
  getDeletionSummary: ['anyUser'],
  deleteMe: ['anyUser', () => ({ body: { password: PASSWORD } })],
  registerPushToken: ['anyUser', () => ({ body: { token: 'device' } })],
  streamUpdates: ['anyUser'],
  listNotifications: ['anyUser'],
  markAllNotificationsRead: ['anyUser'],
  markNotificationRead: ['hiddenResource', ({ notification }) => ({ params: notification })],

  listTicketTypes: ['anyUser'],
  listSessions: ['anyUser', () => ({ query: { date: VISIT_DATE } })],
  listAvailability: ['anyUser', () => ({ query: { month: '2027-06' } })],
  listActivities: ['anyUser'],
  listEvents: ['anyUser', () => ({ query: { date: VISIT_DATE } })],
  getEvent: ['anyUser', ({ catalog }) => ({ params: catalog.events[0] })],
  listPromotions: ['anyUser'],
  getPromotion: ['anyUser', ({ catalog }) => ({ params: catalog.promotions[0] })],
  getMap: ['anyUser'],

  listTickets: ['anyUser'],
  listOrders: ['anyParent'],
  createOrder: [
    'parentResource',
    ({ session, hiddenChild }) => ({
      body: createOrderRequest(session.id, { holders: [{ memberId: hiddenChild.id }, GUEST_CHILD] }),
    }),
  ],
  getOrder: ['parentResource', ({ order }) => ({ params: order })],
  payOrder: ['parentResource', ({ pendingOrder }) => ({ params: pendingOrder, body: {} })],
  cancelOrder: ['parentResource', ({ pendingOrder }) => ({ params: pendingOrder })],
  listPaymentMethods: ['anyUser'],
  createCardVerification: ['anyParent'],
  getCardVerification: ['parentResource', ({ cardVerification }) => ({ params: cardVerification })],
  setDefaultPaymentMethod: ['parentResource', ({ owner }) => ({ params: owner.card })],
  deletePaymentMethod: ['hiddenResource', ({ owner }) => ({ params: owner.card })],

  listMembers: ['anyUser'],
  createMember: ['anyParent', () => ({ body: { name: 'Ada', birthDate: '2020-01-01' } })],
  updateMember: ['parentResource', ({ visibleChild }) => ({ params: visibleChild, body: { name: 'Ada' } })],
  removeMember: ['hiddenResource', ({ hiddenChild }) => ({ params: hiddenChild })],
  listInvites: ['anyParent'],
  createInvite: [
    'parentResource',
    ({ hiddenChild }) => ({
      body: { role: 'adult', spendLimitDaily: 100, canViewChildIds: [hiddenChild.id] },
    }),
  ],
  revokeInvite: ['parentResource', ({ invite }) => ({ params: invite })],
  acceptInvite: ['anyUser', ({ invite }) => ({ body: { code: invite.code } })],

  listWallets: ['anyUser'],
  listTransactions: ['hiddenResource', ({ hiddenChild }) => ({ params: hiddenChild })],
  listWalletVisits: ['hiddenResource', ({ hiddenChild }) => ({ params: hiddenChild })],
  createTransfer: [
    'hiddenResource',
    ({ hiddenChild, visibleChild }) => ({
      body: { sourceMemberId: hiddenChild.id, targetMemberId: visibleChild.id, amount: 1 },
    }),
  ],
  getPayerStatus: ['anyUser'],
  createPaymentCode: ['anyUser'],
  listPurchases: ['hiddenResource', ({ purchase }) => ({ query: { memberId: purchase.memberId } })],
  getPurchase: ['hiddenResource', ({ purchase }) => ({ params: purchase })],

  getPlan: ['anyUser', () => ({ query: { date: VISIT_DATE } })],
  listUpcomingPlans: ['anyUser'],
  savePlan: [
    'parentResource',
    ({ hiddenChild, catalog: { activities } }) => ({
      query: { date: '2027-06-13' },
      body: {
        version: 0,
        items: [
          {
            refType: 'activity',
            refId: activities[0].id,
            startTime: activities[0].startTimes[0],
            memberId: hiddenChild.id,
          },
        ],
      },
    }),
  ],

  checkIn: ['gate', ({ order }) => ({ body: { qrPayload: order.tickets[1].qrPayload } })],
  releaseWristband: ['gate', ({ hiddenChild }) => ({ params: { code: hiddenChild.wristbandCode } })],
  postToWristband: [
    'station',
    ({ hiddenChild: { wristbandCode } }) => ({ body: { wristbandCode, type: 'earn', amount: 5 } }),
  ],
  createPurchase: [
    'point-of-sale',
    ({ paymentQrPayload: qrPayload }) => ({
      body: { qrPayload, amountTRY: 10, merchantPoint: 'Café', items: [{ name: 'Tea', qty: 1, unitPriceTRY: 10 }] },
    }),
  ],
  refundPurchase: ['point-of-sale', ({ purchase }) => ({ params: purchase })],
  findVenueOrder: ['back-office', ({ order }) => ({ query: { orderNumber: order.orderNumber } })],
  refundOrder: ['back-office', ({ order }) => ({ params: order, body: { reason: 'Illness' } })],
  listVenueSessions: ['back-office', () => ({ query: { date: VISIT_DATE } })],
  createSession: ['back-office', () => ({ body: SESSION })],
  updateSession: ['back-office', ({ session }) => ({ params: session, body: { capacity: 200 } })],
  cancelSession: ['back-office', ({ session }) => ({ params: session })],
  importCatalog: ['back-office', ({ catalog }) => ({ body: catalog })],
  publishEvent: [
    'back-office',
    () => ({ body: { title: TEXT, body: TEXT, date: VISIT_DATE, start: '18:00', end: '18:30', zoneId: 'media' } }),
  ],
  withdrawEvent: ['back-office', ({ catalog }) => ({ params: catalog.events[0] })],
  publishPromotion: [
    'back-office',
    () => ({ body: { title: TEXT, body: TEXT, startDate: VISIT_DATE, endDate: VISIT_DATE } }),
  ],
  withdrawPromotion: ['back-office', ({ catalog }) => ({ params: catalog.promotions[0] })],
  getStationSigns: ['back-office'],
};

export function getPolicy(operation) {
  return OPERATION_CASES[operation.operationId]?.[0];
}

export function createValidRequest(operation, resources) {
  return OPERATION_CASES[operation.operationId][1]?.(resources) ?? {};
}
