import { resolveAppPath } from './resolveAppPath';

it.each([
  ['events/e-1', { name: 'Event', params: { eventId: 'e-1' } }],
  ['/promotions/p-1/', { name: 'Promotion', params: { promotionId: 'p-1' } }],
  ['tickets/o-1', { name: 'TicketPager', params: { orderId: 'o-1' } }],
  ['orders/o-1', { name: 'OrderReceipt', params: { orderId: 'o-1' } }],
  ['pay', { name: 'PayInVenue' }],
  ['inbox', { name: 'Inbox' }],
  ['family', { name: 'Tabs', params: { screen: 'Family' } }],
  [
    'plan/2027-06-12?planItemId=i-1',
    {
      name: 'Tabs',
      params: { screen: 'Activities', params: { segment: 'plan', date: '2027-06-12', planItemId: 'i-1' } },
    },
  ],
])('resolves %s', (path, expectedTarget) => {
  expect(resolveAppPath(path)).toEqual(expectedTarget);
});

it.each(['', 'payment-result', 'events', 'plan/2027-02-30', 'orders/../me', 'orders/%2E%2E'])(
  'ignores "%s"',
  (path) => {
    expect(resolveAppPath(path)).toBeNull();
  },
);
