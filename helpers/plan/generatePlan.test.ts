import fc from 'fast-check';

import { toInstant, toVenueTime } from '@/helpers/dates/venueTime';
import { createActivity, createInterval, createItem, PLAN_DATE } from '@/tests/support/planFixtures';

import { generatePlan } from './generatePlan';

const MINUTE_MS = 60_000;
const session = createInterval('10:00', '13:00');

/** Nodes lie on a line, and a node's id is its distance from the entrance in minutes. */
function getWalkingMinutes(fromNodeId, toNodeId) {
  return Math.abs(Number(fromNodeId) - Number(toNodeId));
}

function createRequest(overrides) {
  const now = toInstant(PLAN_DATE, '08:00');
  return { date: PLAN_DATE, session, now, existingItems: [], entranceNodeId: '0', getWalkingMinutes, ...overrides };
}

const timeArbitrary = fc
  .integer({ min: -6, max: 40 })
  .map((step) => toVenueTime(Date.parse(session.startsAt) + step * 5 * MINUTE_MS));

const activityArbitrary = fc.record({
  minAge: fc.integer({ min: 2, max: 8 }),
  maxAge: fc.integer({ min: 8, max: 14 }),
  durationMin: fc.integer({ min: 10, max: 40 }),
  currencyDelta: fc.integer({ min: -25, max: 15 }),
  nodeId: fc.integer({ min: 0, max: 9 }).map(String),
  startTimes: fc.uniqueArray(timeArbitrary, { minLength: 1, maxLength: 10 }).map((times) => times.sort()),
});

const requestArbitrary = fc
  .record({
    activities: fc.array(activityArbitrary, { minLength: 3, maxLength: 14, size: 'max' }),
    children: fc.array(fc.record({ age: fc.integer({ min: 2, max: 14 }), balance: fc.nat(30) }), {
      minLength: 1,
      maxLength: 4,
    }),
    choices: fc.array(
      fc.record({ activityIndex: fc.nat(2), childIndex: fc.option(fc.nat(3)), startTime: timeArbitrary }),
      { maxLength: 3 },
    ),
    currentTime: fc.oneof(fc.constant('08:00'), timeArbitrary),
  })
  .map((sample) => {
    const activities = sample.activities.map((values, index) => createActivity(`activity-${index}`, values));
    return createRequest({
      activities,
      now: toInstant(PLAN_DATE, sample.currentTime),
      children: sample.children.map((child, index) => ({ id: `child-${index}`, ...child })),
      existingItems: sample.choices.map(({ activityIndex, childIndex, startTime }, index) =>
        createItem(activities[activityIndex], startTime, {
          id: `existing-${index}`,
          memberId: childIndex === null ? null : `child-${childIndex}`,
        }),
      ),
    });
  });

function toEntry(activity, startTime, isProposed) {
  const start = toInstant(PLAN_DATE, startTime).getTime();
  return { activity, startTime, isProposed, start, end: start + activity.durationMin * MINUTE_MS };
}

/** Calls `check` for each entry that the proposal gives to a child, with the rest of that child's day. */
function checkProposedEntries(check) {
  let checkedCount = 0;
  fc.assert(
    fc.property(requestArbitrary, (request) => {
      const visits = generatePlan(request);
      for (const child of request.children) {
        const day = [
          ...listExistingEntries(request, child),
          ...visits
            .filter(({ childIds }) => childIds.includes(child.id))
            .map((visit) => toEntry(visit.activity, visit.startTime, true)),
        ];
        for (const entry of day.filter(({ isProposed }) => isProposed)) {
          check({ request, visits, child, day, entry, otherEntries: day.filter((other) => other !== entry) });
          checkedCount += 1;
        }
      }
    }),
    { seed: 20270612, numRuns: 300 },
  );
  // An empty proposal would satisfy every constraint.
  expect(checkedCount).toBeGreaterThan(500);
}

function listExistingEntries({ existingItems, activities }, child) {
  return existingItems
    .filter(({ memberId }) => memberId === null || memberId === child.id)
    .map(({ refId, startTime }) =>
      toEntry(
        activities.find(({ id }) => id === refId),
        startTime,
        false,
      ),
    );
}

function isReachable(first, second) {
  const walkingMs = getWalkingMinutes(first.activity.nodeId, second.activity.nodeId) * MINUTE_MS;
  return first.end + walkingMs <= second.start || second.end + walkingMs <= first.start;
}

describe('every proposal', () => {
  it("respects each child's age", () => {
    checkProposedEntries(({ child, entry }) => {
      expect(child.age).toBeGreaterThanOrEqual(entry.activity.minAge);
      expect(child.age).toBeLessThanOrEqual(entry.activity.maxAge);
    });
  });

  it("uses the activities' own start times", () => {
    checkProposedEntries(({ entry }) => expect(entry.activity.startTimes).toContain(entry.startTime));
  });

  it('stays inside the rest of the session, after the walk from the entrance', () => {
    checkProposedEntries(({ request, entry }) => {
      const arrivalTime = Math.max(Date.parse(session.startsAt), request.now.getTime());
      expect(entry.start).toBeGreaterThanOrEqual(arrivalTime + Number(entry.activity.nodeId) * MINUTE_MS);
      expect(entry.end).toBeLessThanOrEqual(Date.parse(session.endsAt));
    });
  });

  it('has no conflict, with itself or with the existing items', () => {
    checkProposedEntries(({ entry, otherEntries }) =>
      expect(otherEntries.filter(({ start, end }) => start < entry.end && entry.start < end)).toEqual([]),
    );
  });

  it('leaves the walking time between stations', () => {
    checkProposedEntries(({ entry, otherEntries }) =>
      expect(otherEntries.filter((other) => !isReachable(entry, other))).toEqual([]),
    );
  });

  it('repeats no activity for a child', () => {
    checkProposedEntries(({ entry, otherEntries }) =>
      expect(otherEntries.map(({ activity }) => activity.id)).not.toContain(entry.activity.id),
    );
  });

  it('spends no Mino that the child lacks by then, or needs for a later item', () => {
    checkProposedEntries(({ request, child, day, entry }) => {
      if (entry.activity.currencyDelta >= 0) return;
      const postings = day
        .filter(({ start }) => start >= request.now.getTime())
        .map(({ activity: { currencyDelta: amount }, start, end }) => ({ amount, time: amount < 0 ? start : end }))
        .sort((first, second) => first.time - second.time || second.amount - first.amount);
      let balance = child.balance;
      for (const { amount, time } of postings) {
        balance += amount;
        if (amount < 0 && time >= entry.start) expect(balance).toBeGreaterThanOrEqual(0);
      }
    });
  });

  it('includes every sibling whose age and existing items allow it', () => {
    checkProposedEntries(({ request, visits, entry }) => {
      const { activity } = entry;
      const expectedChildren = request.children.filter(
        (sibling) =>
          sibling.age >= activity.minAge &&
          sibling.age <= activity.maxAge &&
          listExistingEntries(request, sibling).every(
            (existing) => existing.activity !== activity && isReachable(existing, entry),
          ),
      );
      const visit = visits.find(
        (candidate) => candidate.activity === activity && candidate.startTime === entry.startTime,
      );
      expect(visit.childIds).toEqual(expectedChildren.map(({ id }) => id));
    });
  });

  it('is deterministic and leaves the existing items unchanged', () => {
    fc.assert(
      fc.property(requestArbitrary, (request) => {
        const requestJson = JSON.stringify(request);
        expect(generatePlan(request)).toEqual(generatePlan(request));
        expect(JSON.stringify(request)).toBe(requestJson);
      }),
      { seed: 20270612 },
    );
  });
});

function summarizePlan(overrides) {
  return generatePlan(createRequest(overrides)).map(
    ({ startTime, activity, childIds }) => `${startTime} ${activity.id} ${childIds}`,
  );
}

it('earns first when the child cannot afford a job yet', () => {
  const activities = [
    createActivity('pizzeria', { nodeId: '0', currencyDelta: -10 }),
    createActivity('bakery', { nodeId: '0' }),
  ];

  expect(summarizePlan({ activities, children: [{ id: 'defne', age: 8, balance: 0 }] })).toEqual([
    '10:00 bakery defne',
    '10:30 pizzeria defne',
  ]);
});

it('plans a job that suits both siblings before one that suits only the elder', () => {
  const activities = [createActivity('lab', { nodeId: '0', minAge: 7 }), createActivity('bakery', { nodeId: '0' })];
  const children = [
    { id: 'defne', age: 8, balance: 0 },
    { id: 'kerem', age: 5, balance: 0 },
  ];

  expect(summarizePlan({ activities, children })).toEqual(['10:00 bakery defne,kerem', '10:30 lab defne']);
});

it("lets a sibling join the other's existing item", () => {
  const bakery = createActivity('bakery', { nodeId: '0' });
  const existingItems = [createItem(bakery, '11:30', { memberId: 'defne' })];
  const children = ['defne', 'kerem'].map((id) => ({ id, age: 8, balance: 0 }));

  expect(summarizePlan({ activities: [bakery], existingItems, children })).toEqual(['11:30 bakery kerem']);
});
