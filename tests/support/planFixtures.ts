import { toInstant } from '@/helpers/dates/venueTime';
import { createActivityItem, createEventItem } from '@/helpers/plan/planItems';
import type { Activity, VenueEvent } from '@/services/api/generated';

export const PLAN_DATE = '2027-06-12';

/** Lasts 25 minutes and starts every half hour from 10:00 to 12:30. */
export function createActivity(id: string, overrides: Partial<Activity> = {}): Activity {
  return {
    id,
    name: { tr: id, en: id },
    jobTitle: { tr: 'Çırak', en: 'Apprentice' },
    description: { tr: 'Açıklama', en: 'Description' },
    zoneId: 'emergency',
    zoneName: { tr: 'Acil Servisler', en: 'Emergency Services' },
    minAge: 4,
    maxAge: 14,
    durationMin: 25,
    currencyDelta: 10,
    startTimes: ['10:00', '10:30', '11:00', '11:30', '12:00', '12:30'],
    icon: 'fire-truck',
    nodeId: `door-${id}`,
    floor: 1,
    pinX: 0,
    pinY: 0,
    ...overrides,
  };
}

export function createInterval(startTime: string, endTime: string, date = PLAN_DATE) {
  return { startsAt: toInstant(date, startTime).toISOString(), endsAt: toInstant(date, endTime).toISOString() };
}

export function createEvent(start: string, end: string, date = PLAN_DATE): VenueEvent {
  return {
    id: 'parade',
    title: { tr: 'Şehir Geçit Töreni', en: 'City Parade' },
    body: { tr: 'Herkes meydana!', en: 'Everyone to the square!' },
    date,
    start,
    end,
    ...createInterval(start, end, date),
    zoneId: 'food',
    locationId: 'square-1',
    locationName: { tr: 'Çeşme Meydanı', en: 'Fountain Square' },
    nodeId: 'door-square-1',
    floor: 1,
  };
}

/** The item's id is that of its activity, unless `overrides` sets one. */
export function createItem(activity: Activity, startTime: string, overrides = {}) {
  return createActivityItem(activity, { id: activity.id, date: PLAN_DATE, startTime, memberId: null, ...overrides });
}

export function createParadeItem(start: string, end: string, date = PLAN_DATE) {
  return createEventItem(createEvent(start, end, date), { id: 'parade', memberId: null });
}

export function createPlanChild(id: string, age: number) {
  return { id, name: id, avatarId: null, age };
}
