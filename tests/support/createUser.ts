import type { User } from '@/services/api/generated';

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: 'user-elif',
    displayName: 'Elif Yılmaz',
    email: 'elif@example.com',
    phone: null,
    avatarId: 'adult-1',
    language: 'en',
    reminderAlertsEnabled: false,
    eventAlertsEnabled: false,
    marketingConsent: false,
    trackingConsent: false,
    role: 'owner',
    memberId: 'member-elif',
    createdAt: '2027-01-01T09:00:00.000Z',
    ...overrides,
  };
}
