import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak. Live regions are not used, because iOS has none. */
export function announceText(title: string, detail?: string): void {
  AccessibilityInfo.announceForAccessibility(detail === undefined ? title : `${title}. ${detail}`);
}

/** Announces `title` and `detail` when they appear or change. */
export function useAnnouncement(title: string | undefined, detail?: string): void {
  useEffect(() => {
    if (title !== undefined) announceText(title, detail);
  }, [title, detail]);
}
