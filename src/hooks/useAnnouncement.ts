import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { spoken } from '@/rowing/wording';

/** Has a screen reader say a message when it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string) {
  useEffect(() => {
    if (message !== '') AccessibilityInfo.announceForAccessibility(spoken(message));
  }, [message]);
}
