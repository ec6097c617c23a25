import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export function lightHaptic(): void {
  // A phone that can't vibrate has still saved.
  impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
}
