import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

export function playSelectionHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}

export function playDragHaptic(): void {
  void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
}
