import { getCurrentVisits, groupTickets } from './groupTickets';
import { listWalletRows } from './listWalletRows';

function createTicket(orderId, date, status = 'valid') {
  return { orderId, status, date, startsAt: `${date}T07:00:00Z`, endsAt: `${date}T11:00:00Z` };
}

function getCurrentOrderIds(tickets, instant) {
  const now = new Date(instant);
  return getCurrentVisits(groupTickets(tickets, now), now).map((group) => group.orderId);
}

const MORNING = '2027-06-12T08:00:00Z';

it.each([
  ['2027-06-12T10:59:00Z', 'valid'],
  ['2027-06-12T11:01:00Z', 'expired'],
])('at %s a ticket for a session that ends at 14:00 in Istanbul is %s', (instant, expectedStatus) => {
  const [group] = groupTickets([createTicket('a', '2027-06-12')], new Date(instant));

  expect([group.status, group.tickets[0].status]).toEqual([expectedStatus, expectedStatus]);
});

it.each([
  [MORNING, 'valid'],
  ['2027-06-12T12:00:00Z', 'used'],
])('at %s an order with one scanned and one unscanned ticket is %s', (instant, expectedStatus) => {
  const tickets = [createTicket('a', '2027-06-12', 'used'), createTicket('a', '2027-06-12')];

  expect(groupTickets(tickets, new Date(instant))).toMatchObject([{ status: expectedStatus }]);
});

it('lists upcoming orders soonest first, then used and expired ones latest first', () => {
  const tickets = [
    createTicket('expired', '2027-05-01'),
    createTicket('later', '2027-07-01'),
    createTicket('older', '2027-04-01', 'used'),
    createTicket('refunded', '2027-08-01', 'refunded'),
    createTicket('sooner', '2027-06-20'),
    createTicket('newer', '2027-06-01', 'used'),
  ];

  const rows = listWalletRows(groupTickets(tickets, new Date(MORNING)));

  expect(rows.map((row) => `${row.section}:${row.group.orderId}`)).toEqual([
    'upcoming:sooner',
    'upcoming:later',
    'used:newer',
    'used:older',
    'expired:refunded',
    'expired:expired',
  ]);
});

it("keeps today's visit current after check-in", () => {
  const tickets = [createTicket('today', '2027-06-12', 'used'), createTicket('later', '2027-06-20')];

  expect(getCurrentOrderIds(tickets, MORNING)).toEqual(['today']);
});

it('features only the next visit when none is today', () => {
  const tickets = [
    createTicket('later', '2027-07-01'),
    createTicket('refunded', '2027-06-13', 'refunded'),
    createTicket('next', '2027-06-20'),
  ];

  expect(getCurrentOrderIds(tickets, MORNING)).toEqual(['next']);
});
