import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export function feelSuccess(): void {
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
