import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const DURATIONS_MS = { success: 3000, error: 4000 };

export function showToast(type: keyof typeof DURATIONS_MS, message: string): void {
  Toast.show({ type, text1: message, visibilityTime: DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}
