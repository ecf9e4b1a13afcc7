import { createActivityItem, createEventItem, sortPlanItems } from '@/helpers/plan/planItems';
import type { VenueMap } from '@/services/api/generated';

import { apiMock } from './apiMock';
import { createAdult, createChild, createOwner, createWallet } from './createMember';
import { createSessionTimes, createTicket } from './createTicket';
import { createActivity, createEvent } from './planFixtures';

export const VISIT_DATE = createSessionTimes(7).date;

export const fireStation = createActivity('fire-station', { name: { tr: 'İtfaiye', en: 'Fire Station' } });
export const pizzeria = createActivity('pizzeria', { name: { tr: 'Pizzacı', en: 'Pizzeria' }, currencyDelta: -15 });
export const parade = createEvent('12:00', '12:20', VISIT_DATE);

const activities = [fireStation, pizzeria];
const child = createChild({ birthDate: `${Number(VISIT_DATE.slice(0, 4)) - 8}-01-01` });

const venueMap: VenueMap = {
  version: 1,
  metersPerUnit: 1,
  floors: [{ floor: 1, width: 1000, height: 1400 }],
  zones: [],
  amenities: [
    {
      id: 'entrance',
      type: 'entrance',
      name: { tr: 'Giriş', en: 'Entrance' },
      icon: 'door',
      nodeId: 'entrance',
      floor: 1,
      pinX: 0,
      pinY: 0,
    },
  ],
  floorLinks: [],
  nodes: [
    { id: 'entrance', floor: 1, x: 0, y: 0, edges: activities.map(({ nodeId }) => nodeId) },
    ...activities.map(({ nodeId }) => ({ id: nodeId, floor: 1, x: 30, y: 0, edges: ['entrance'] })),
  ],
};

export function createVisitItem(activity, startTime: string, date = VISIT_DATE) {
  return createActivityItem(activity, { id: activity.id, date, startTime, memberId: null });
}

/** Serves a family with one child and a ticket for `VISIT_DATE`. The returned plan is the server's state. */
export function mockPlanApi({ items = [], isParent = true, members = [child] } = {}) {
  const plan = { date: VISIT_DATE, version: 1, items };

  apiMock.onGet('/activities').reply(200, { items: activities });
  apiMock.onGet('/events').reply(({ params }) => [200, { items: params.date === VISIT_DATE ? [parade] : [] }]);
  apiMock.onGet('/events/parade').reply(200, parade);
  apiMock
    .onGet('/members')
    .reply(200, { items: [isParent ? createOwner() : createAdult({ isCurrentUser: true }), ...members] });
  apiMock.onGet('/tickets').reply(200, { items: [createTicket()] });
  apiMock.onGet('/wallets').reply(200, { items: [createWallet(child.id, 0)] });
  apiMock.onGet('/sessions').reply(200, { items: [] });
  apiMock.onGet('/venue-details').reply(200, { entryGrantAmount: 50, contact: null });
  apiMock.onGet('/map').reply(200, venueMap);
  apiMock.onGet('/plan/upcoming').reply(() => [200, { items: [{ ...plan, items: sortPlanItems(plan.items) }] }]);
  apiMock.onPut('/plan').reply(({ data }) => {
    const request = JSON.parse(data);
    if (request.version !== plan.version) {
      return [409, { code: 'plan_version_conflict' }];
    }
    plan.version += 1;
    plan.items = sortPlanItems(
      request.items.map(({ refId, id, memberId, startTime }) => {
        const activity = activities.find((candidate) => candidate.id === refId);
        return activity
          ? createActivityItem(activity, { id, memberId, startTime, date: VISIT_DATE })
          : createEventItem(parade, { id, memberId });
      }),
    );
    return [200, plan];
  });
  return plan;
}

export function summarizeItems({ items }) {
  return items.map(({ startTime, refId }) => `${startTime} ${refId}`);
}
