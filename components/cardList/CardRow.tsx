import { memo, type ReactElement } from 'react';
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
  commands: CardCommands;
  onOpen: (id: string) => void;
  onToggle: (id: string) => void;
}

export const CardRow = memo(function CardRow({
  endpoint,
  isSelected,
  commands,
  onOpen,
  onToggle,
}: CardRowProps): ReactElement {
  const { id } = endpoint;
  return (
    <Animated.View entering={ENTERING_ANIMATION} exiting={EXITING_ANIMATION}>
      {isSelected === undefined ? (
        <SwipeableRow
          endpoint={endpoint}
          commands={commands}
          onPress={() => onOpen(id)}
          onLongPress={() => onToggle(id)}
        />
      ) : (
        <SelectableRow endpoint={endpoint} isSelected={isSelected} onPress={() => onToggle(id)} />
      )}
    </Animated.View>
  );
});
