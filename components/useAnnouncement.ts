import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `texts` when they appear or change. iOS has no live regions. */
export function useAnnouncement(...texts: (string | undefined)[]): void {
  const announcement = texts.filter((text) => text !== undefined).join('. ');
  useEffect(() => {
    if (announcement !== '') AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);
}
