import { findCountProblem, findHolderProblem, getTotalTRY } from './orderRules';
import { assignProfiles, createDefaultParty, listTickets, setTicketCount } from './party';

const ticketTypes = [
  { id: 'child', kind: 'child', priceTRY: 850.1, minAge: 4, maxAge: 14 },
  { id: 'toddler', kind: 'toddler', priceTRY: 450.2, minAge: 1, maxAge: 3 },
  { id: 'adult', kind: 'adult', priceTRY: 400, minAge: 15, maxAge: null },
];
const schoolchild = { id: 'schoolchild', name: 'Defne', birthDate: '2019-05-14', avatarId: null };
const toddler = { id: 'toddler', name: 'Kerem', birthDate: '2023-06-13', avatarId: null };
const teenager = { id: 'teenager', name: 'Can', birthDate: '2011-01-01', avatarId: null };

function createContext(profiles, visitDate = '2027-06-12') {
  return { ticketTypes, profiles, visitDate };
}

function createTickets(counts) {
  const party = Object.entries(counts).reduce((result, [id, count]) => setTicketCount(result, id, count), {});
  return listTickets(party, ticketTypes);
}

function getDefaultCounts(context) {
  const party = createDefaultParty(context);
  return ticketTypes.map(({ id }) => party[id].length);
}

describe('createDefaultParty', () => {
  it('has one child and one adult for a family without children', () => {
    expect(getDefaultCounts(createContext([]))).toEqual([1, 0, 1]);
  });

  it('has a ticket of the right type for each child of ticket age', () => {
    expect(getDefaultCounts(createContext([schoolchild, toddler, teenager]))).toEqual([1, 1, 1]);
  });

  it('measures age on the visit date', () => {
    expect(getDefaultCounts(createContext([schoolchild, toddler], '2027-06-13'))).toEqual([2, 0, 1]);
  });
});

describe('assignProfiles', () => {
  it('gives a profile only one ticket', () => {
    const party = assignProfiles(setTicketCount({}, 'child', 2), createContext([schoolchild, toddler]));

    expect(party.child).toEqual([{ type: 'profile', memberId: 'schoolchild' }, { type: 'unassigned' }]);
  });

  it('skips excluded profiles', () => {
    const newProfile = { ...schoolchild, id: 'new' };
    const party = { child: [{ type: 'unassigned', excludedMemberIds: ['schoolchild'] }] };

    expect(assignProfiles(party, createContext([schoolchild, newProfile])).child).toEqual([
      { type: 'profile', memberId: 'new' },
    ]);
  });
});

describe('findCountProblem', () => {
  it.each([
    [{ child: 1, adult: 4 }, undefined],
    [{ child: 1 }, undefined],
    [{ child: 20 }, undefined],
    [{ toddler: 1, adult: 1 }, 'childRequired'],
    [{ child: 1, toddler: 1, adult: 5 }, 'tooManyAdults'],
    [{ child: 20, adult: 1 }, 'tooManyTickets'],
  ])('for %j returns %s', (counts, expectedProblem) => {
    expect(findCountProblem(createTickets(counts))).toBe(expectedProblem);
  });
});

describe('findHolderProblem', () => {
  it.each([
    [{ type: 'guest', birthDate: '2023-06-12' }, undefined],
    [{ type: 'guest', birthDate: '2023-06-13' }, 'ageMismatch'],
    [{ type: 'profile', memberId: 'teenager' }, 'ageMismatch'],
    [{ type: 'profile', memberId: 'removed' }, 'holderMissing'],
    [{ type: 'unassigned' }, 'holderMissing'],
  ])('for a child ticket held by %j returns %s', (holder, expectedProblem) => {
    const ticket = { ticketType: ticketTypes[0], index: 0, holder };

    expect(findHolderProblem(ticket, createContext([teenager]))).toBe(expectedProblem);
  });
});

it('totals prices with decimals exactly', () => {
  expect(getTotalTRY(createTickets({ child: 3, toddler: 1 }))).toBe(3000.5);
});
