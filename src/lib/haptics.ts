import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

export function feelSelection(): void {
  void selectionAsync();
}

export function feelVerdict(correct: boolean): void {
  void notificationAsync(
    correct ? NotificationFeedbackType.Success : NotificationFeedbackType.Error,
  );
}
