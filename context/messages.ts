import { StorageFullError } from '@/storage/capacity';

/** What a toast or an inline notice tells the user. */
export interface Message {
  title: string;
  detail?: string;
}

export const STORAGE_REMEDY =
  'Save a backup in Settings, then delete cards that you no longer need.';

export const WRITE_REMEDY = 'Check that the phone has free space, then try again.';

export function describeSaveError(error: unknown): Message {
  const title = 'Could not save; your edits are kept';
  return error instanceof StorageFullError
    ? { title, detail: `Routebrief’s storage is full. ${STORAGE_REMEDY}` }
    : { title, detail: WRITE_REMEDY };
}

export function describeDeleteError(): Message {
  return { title: 'Could not delete', detail: 'The phone’s storage did not respond. Try again.' };
}

export const EXPORT_FILE_REMAINS: Message = {
  title: 'Could not remove the export file',
  detail: 'Routebrief will try again the next time it opens.',
};
