import {
  AndroidHaptics,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export function confirmByTouch(): void {
  if (Platform.OS === 'ios') void notificationAsync(NotificationFeedbackType.Success);
  // Unlike the vibrator, this needs no permission and heeds the user's setting. It came with Android 11.
  if (Platform.OS === 'android' && Platform.Version >= 30)
    void performAndroidHapticsAsync(AndroidHaptics.Confirm);
}
