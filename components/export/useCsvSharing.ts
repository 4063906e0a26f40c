import { useState } from 'react';

import { useAppContext } from '@/context/AppContext';
import { EXPORT_FILE_REMAINS, WRITE_REMEDY, type Message } from '@/context/messages';
import { useAsyncAction } from '@/context/useAsyncAction';
import type { Endpoint } from '@/domain/endpoint';
import { shareCsv, type ShareResult } from '@/services/csvExport';

interface CsvSharing {
  /** Ignored during a share: a second sheet rejects on Android and crashes on iPad. */
  shareEndpoints: (endpoints: readonly Endpoint[]) => void;
  isSharing: boolean;
  errorMessage: Message | undefined;
}

function describeFailure({ outcome, isFileDeleted }: ShareResult): Message | undefined {
  switch (outcome) {
    case 'writeFailed':
      return {
        title: 'Could not write the CSV file',
        detail: WRITE_REMEDY,
      };
    case 'sharingUnavailable':
      return {
        title: 'Sharing is not available on this phone',
        detail: 'Copy the receipt from the dashboard instead.',
      };
    case 'shareFailed':
      return { title: 'Could not share the CSV file', detail: 'Try again, or pick another app.' };
    case 'sheetClosed':
      return isFileDeleted ? undefined : EXPORT_FILE_REMAINS;
  }
}

export function useCsvSharing(): CsvSharing {
  const { services } = useAppContext();
  const { runAction, isPending } = useAsyncAction();
  const [errorMessage, setErrorMessage] = useState<Message>();

  function shareEndpoints(endpoints: readonly Endpoint[]): void {
    runAction(async () => {
      setErrorMessage(undefined);
      setErrorMessage(describeFailure(await shareCsv(services, endpoints)));
    });
  }

  return { shareEndpoints, isSharing: isPending, errorMessage };
}
