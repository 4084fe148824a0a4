import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { bestEffort } from '../log/log';

export function feelSuccess(): void {
  void bestEffort('vibrate', () => notificationAsync(NotificationFeedbackType.Success));
}
