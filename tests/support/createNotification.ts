import type { Notification } from '@/services/api/generated';

export function createNotification(overrides: Partial<Notification> = {}): Notification {
  return {
    id: '1',
    kind: 'event',
    title: 'City Parade',
    body: 'Meet at Fountain Square.',
    link: 'events/parade',
    sentAt: '2026-06-12T06:15:00.000Z',
    readAt: null,
    ...overrides,
  };
}

export function createInbox(items: Notification[], nextCursor: string | null = null) {
  return { items, nextCursor, unreadCount: items.filter((item) => item.readAt === null).length };
}
