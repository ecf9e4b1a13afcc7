import { useGetMe } from './apis/me/useGetMe';
import { useNotificationPermission } from './useNotificationPermission';

/** Reminders need both the account's setting and the phone's permission. Undefined until both have been read. */
export function useAreRemindersOn(): boolean | undefined {
  const { data: user } = useGetMe();
  const { status } = useNotificationPermission();
  return user && status && user.reminderAlertsEnabled && status === 'granted';
}
