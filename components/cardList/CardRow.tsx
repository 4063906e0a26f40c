import { memo, useState, type ReactElement } from 'react';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';
import type { CardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';

import { SelectableRow } from './SelectableRow';
import { SwipeableRow } from './SwipeableRow';

const ENTERING_ANIMATION = FadeIn.duration(ANIMATION_DURATION_MS);
const EXITING_ANIMATION = FadeOut.duration(ANIMATION_DURATION_MS);

interface CardRowProps {
  endpoint: Endpoint;
  /** Undefined unless selection is active. */
  isSelected: boolean | undefined;
  /** Whether the row appears through a change, rather than through scrolling or filtering. */
  isNew: boolean;
  commands: CardCommands;
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
}

export const CardRow = memo(function CardRow({
  endpoint,
  isSelected,
  isNew,
  commands,
  onOpen,
  onToggle,
}: CardRowProps): ReactElement {
  const { id } = endpoint;
  // Rows also unmount as the list scrolls or is filtered, where an animation only costs time.
  const [wasSwiped, setWasSwiped] = useState(false);
  return (
    <Animated.View
      entering={isNew ? ENTERING_ANIMATION : undefined}
      exiting={wasSwiped ? EXITING_ANIMATION : undefined}
    >
      {isSelected === undefined ? (
        <SwipeableRow
          endpoint={endpoint}
          commands={commands}
          onPress={() => onOpen(id)}
          onLongPress={() => onToggle(id)}
          onSwipeStart={() => setWasSwiped(true)}
        />
      ) : (
        <SelectableRow endpoint={endpoint} isSelected={isSelected} onPress={() => onToggle(id)} />
      )}
    </Animated.View>
  );
});
