import * as Haptics from 'expo-haptics';

// Haptics reject on devices without a vibration motor, which is no error for the caller.
function ignoreError(): void {}

export function playLightHaptic(): void {
  Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignoreError);
}

export function playErrorHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error).catch(ignoreError);
}
