interface AlertPreferences {
  reminderAlertsEnabled: boolean;
  eventAlertsEnabled: boolean;
  marketingConsent: boolean;
}

/** Whether an inbox message of `kind` may interrupt the user. It reaches the inbox either way. */
export function isAlertEnabled(
  kind: 'event' | 'promo' | 'ticket' | 'reminder',
  preferences: AlertPreferences,
): boolean {
  switch (kind) {
    case 'event':
      return preferences.eventAlertsEnabled;
    case 'promo':
      return preferences.marketingConsent;
    case 'ticket':
      // Ticket changes have no toggle of their own and follow the consent to service notifications.
      return preferences.eventAlertsEnabled || preferences.reminderAlertsEnabled;
    case 'reminder':
      // The phone has already alerted from its own schedule.
      return false;
  }
}

export function hasEnabledAlerts(preferences: AlertPreferences): boolean {
  return preferences.reminderAlertsEnabled || preferences.eventAlertsEnabled || preferences.marketingConsent;
}
