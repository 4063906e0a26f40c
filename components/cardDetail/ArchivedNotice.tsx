import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';
import { useCardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';

import { Notice } from '../Notice';
import { TextButton } from '../TextButton';

export function ArchivedNotice({ endpoint }: { endpoint: Endpoint }): ReactElement | null {
  const { unarchiveCards } = useCardCommands();
  if (!endpoint.archived) return null;
  return (
    <Notice
      icon="archive"
      color={colors.textSecondary}
      title="This card is archived"
      detail="It is left out of the dashboard, the matrix and the default export."
    >
      <TextButton label="Restore" onPress={() => void unarchiveCards([endpoint])} />
    </Notice>
  );
}
