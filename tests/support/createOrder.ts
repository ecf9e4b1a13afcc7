import type { Order } from '@/services/api/generated';

const DRAFT_LIFETIME_MS = 30 * 60_000;

/** A draft of one child ticket for Defne and one adult ticket. */
export function createOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 'order-1',
    orderNumber: 'MK-20418',
    userId: 'user-1',
    sessionId: 'session-1',
    session: {
      id: 'session-1',
      date: '2027-06-12',
      startTime: '10:00',
      endTime: '14:00',
      startsAt: '2027-06-12T07:00:00.000Z',
      endsAt: '2027-06-12T11:00:00.000Z',
    },
    lines: [
      {
        ticketTypeId: 'child',
        kind: 'child',
        name: { en: 'Child', tr: 'Çocuk' },
        qty: 1,
        unitPriceTRY: 850,
        holders: [{ memberId: 'member-defne', name: 'Defne', avatarId: 'child-1' }],
      },
      {
        ticketTypeId: 'adult',
        kind: 'adult',
        name: { en: 'Adult', tr: 'Yetişkin' },
        qty: 1,
        unitPriceTRY: 400,
        holders: [],
      },
    ],
    totalTRY: 1250,
    status: 'draft',
    failureReason: null,
    paymentUrl: null,
    paymentRef: null,
    card: null,
    entryGrantAmount: 50,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + DRAFT_LIFETIME_MS).toISOString(),
    paidAt: null,
    refundedAt: null,
    ...overrides,
  };
}
