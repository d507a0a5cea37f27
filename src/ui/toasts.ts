import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

/** Shows a toast and speaks it, since VoiceOver does not read toasts by itself. */
export function showToast(message: string, type: 'success' | 'error' = 'success'): void {
  toast[type](message);
  AccessibilityInfo.announceForAccessibility(message);
}
