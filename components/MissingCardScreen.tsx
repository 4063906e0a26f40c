import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { BackButton, Header } from './Header';
import { Screen } from './Screen';

export function MissingCardScreen(): ReactElement {
  return (
    <Screen header={<Header leading={<BackButton />} />}>
      <EmptyState
        icon="trash-2"
        title="This card was deleted"
        description="It is no longer on this phone. Go back to see your other cards."
      />
    </Screen>
  );
}
