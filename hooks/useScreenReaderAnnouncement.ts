import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Speaks `message` each time that it changes. VoiceOver has no live regions. */
export function useScreenReaderAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
