import type { CardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';

import type { IconName } from './Icon';

interface ArchiveAction {
  label: string;
  icon: IconName;
  /** Resolves to whether the write succeeded. */
  perform: () => Promise<boolean>;
}

/** The action that archives `endpoints`, or restores them if `isArchived`. */
export function createArchiveAction(
  commands: CardCommands,
  endpoints: readonly Endpoint[],
  isArchived: boolean,
): ArchiveAction {
  return isArchived
    ? { label: 'Restore', icon: 'rotate-ccw', perform: () => commands.unarchiveCards(endpoints) }
    : { label: 'Archive', icon: 'archive', perform: () => commands.archiveCards(endpoints) };
}
