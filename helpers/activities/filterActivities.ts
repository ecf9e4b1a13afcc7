import { matchesSearch } from '@/helpers/text/search';
import type { Activity, LocalizedText } from '@/services/api/generated';

export interface ActivityFilters {
  query: string;
  age: number | null;
  zoneId: string | null;
  currency: 'earns' | 'costs' | null;
}

export const EMPTY_ACTIVITY_FILTERS: ActivityFilters = { query: '', age: null, zoneId: null, currency: null };

export function isSuitableForAge({ minAge, maxAge }: Activity, age: number): boolean {
  return minAge <= age && age <= maxAge;
}

function matchesCurrency({ currencyDelta }: Activity, currency: ActivityFilters['currency']): boolean {
  return currency === null || (currency === 'earns' ? currencyDelta > 0 : currencyDelta < 0);
}

/** The signs in the venue may not be in the app's language. */
function matchesAnyLanguage(texts: LocalizedText[], query: string): boolean {
  return matchesSearch(texts.map(({ tr, en }) => `${tr} ${en}`).join(' '), query);
}

/** Matches in a name or job title come before those in a zone name or description. */
export function filterActivities(activities: Activity[], filters: ActivityFilters): Activity[] {
  const { query, age, zoneId, currency } = filters;
  const nameMatches: Activity[] = [];
  const otherMatches: Activity[] = [];

  for (const activity of activities) {
    const matchesFilters =
      (age === null || isSuitableForAge(activity, age)) &&
      (zoneId === null || activity.zoneId === zoneId) &&
      matchesCurrency(activity, currency);
    if (!matchesFilters) {
      continue;
    }
    const names = [activity.name, activity.jobTitle];
    if (matchesAnyLanguage(names, query)) {
      nameMatches.push(activity);
    } else if (matchesAnyLanguage([...names, activity.zoneName, activity.description], query)) {
      otherMatches.push(activity);
    }
  }
  return [...nameMatches, ...otherMatches];
}

/** Every age that at least one activity suits, ascending. */
export function listSuitableAges(activities: Activity[]): number[] {
  const ages = activities.flatMap(({ minAge, maxAge }) =>
    Array.from({ length: maxAge - minAge + 1 }, (_, offset) => minAge + offset),
  );
  return [...new Set(ages)].sort((first, second) => first - second);
}
