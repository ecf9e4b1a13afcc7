import * as Haptics from 'expo-haptics';

const HAPTIC_EFFECTS = {
  selection: () => Haptics.selectionAsync(),
  impact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export async function playHaptic(effect: keyof typeof HAPTIC_EFFECTS): Promise<void> {
  try {
    await HAPTIC_EFFECTS[effect]();
  } catch {
    // A device without a vibration motor rejects the call. Every effect accompanies a visible change.
  }
}
