import type { IconName } from './Icon';

/** The label and icon of the action that archives an active card, or restores an archived one. */
export function getArchiveAction(isArchived: boolean): { label: string; icon: IconName } {
  return isArchived
    ? { label: 'Restore', icon: 'rotate-ccw' }
    : { label: 'Archive', icon: 'archive' };
}
