import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

export function confirmByTouch(): void {
  if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType.Success);
}
