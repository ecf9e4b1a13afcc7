/** `undetermined`: the system prompt can be shown. `denied`: only the system settings can grant the permission. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

/** Reads `canAskAgain`, because Android 13 reports the status `denied` before the first prompt. */
export function toPermissionStatus(response: { granted: boolean; canAskAgain: boolean }): PermissionStatus {
  if (response.granted) {
    return 'granted';
  }
  return response.canAskAgain ? 'undetermined' : 'denied';
}
