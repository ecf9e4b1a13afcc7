import { isCalendarDate } from '@/helpers/dates/calendarDate';

import type { RootStackParamList } from './types';

export type LinkTarget = {
  [Name in keyof RootStackParamList]: { name: Name; params: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Any app can open a link, and an id becomes part of a request path, so it may not contain `.`, `/` or `%`. */
const APP_PATH_PATTERN = /^\/*([a-z]+)(?:\/([\w-]+))?\/?(?:\?(.*))?$/;

function resolveResourcePath(resource: string, id: string, query: URLSearchParams): LinkTarget | null {
  switch (resource) {
    case 'events':
      return { name: 'Event', params: { eventId: id } };
    case 'promotions':
      return { name: 'Promotion', params: { promotionId: id } };
    case 'tickets':
      return { name: 'TicketPager', params: { orderId: id } };
    case 'orders':
      return { name: 'OrderReceipt', params: { orderId: id } };
    case 'plan': {
      const params = { segment: 'plan', date: id, planItemId: query.get('planItemId') ?? undefined } as const;
      return isCalendarDate(id) ? { name: 'Tabs', params: { screen: 'Activities', params } } : null;
    }
    default:
      return null;
  }
}

function resolveSectionPath(section: string): LinkTarget | null {
  switch (section) {
    case 'pay':
      return { name: 'PayInVenue', params: undefined };
    case 'inbox':
      return { name: 'Inbox', params: undefined };
    case 'family':
      return { name: 'Tabs', params: { screen: 'Family' } };
    case 'tickets':
      return { name: 'Tabs', params: { screen: 'Tickets' } };
    default:
      return null;
  }
}

/** The screen for a path from a notification or a deep link, or null when the path names none. */
export function resolveAppPath(path: string): LinkTarget | null {
  const [, section, id, query] = APP_PATH_PATTERN.exec(path) ?? [];
  if (section === undefined) {
    return null;
  }
  return id === undefined ? resolveSectionPath(section) : resolveResourcePath(section, id, new URLSearchParams(query));
}
