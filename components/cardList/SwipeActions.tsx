import { useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ReanimatedSwipeable, {
  SwipeDirection,
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { colors, spacing } from '@/constants/theme';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

/** A swipe acts on release, so it must travel far enough to be deliberate. */
const ACTIVATION_DISTANCE = 72;

export interface RowAction {
  label: string;
  icon: IconName;
  /** Resolves when the action has finished, whether or not it succeeded. */
  perform: () => Promise<unknown>;
}

interface SwipeActionsProps {
  leftSwipeAction: RowAction;
  rightSwipeAction: RowAction;
  onSwipeStart: () => void;
  children: ReactNode;
}

function ActionPanel({ action }: { action: RowAction }): ReactElement {
  return (
    <View aria-hidden style={styles.panel}>
      <Icon name={action.icon} size={18} />
      <Text variant="caption">{action.label}</Text>
    </View>
  );
}

export function SwipeActions({
  leftSwipeAction,
  rightSwipeAction,
  onSwipeStart,
  children,
}: SwipeActionsProps): ReactElement {
  const swipeableRef = useRef<SwipeableMethods>(null);

  async function performAction(direction: SwipeDirection): Promise<void> {
    await (direction === SwipeDirection.LEFT ? leftSwipeAction : rightSwipeAction).perform();
    swipeableRef.current?.close();
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      leftThreshold={ACTIVATION_DISTANCE}
      rightThreshold={ACTIVATION_DISTANCE}
      overshootFriction={8}
      renderLeftActions={() => <ActionPanel action={rightSwipeAction} />}
      renderRightActions={() => <ActionPanel action={leftSwipeAction} />}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableWillOpen={(direction) => void performAction(direction)}
      containerStyle={styles.container}
    >
      {children}
    </ReanimatedSwipeable>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: colors.surfaceRaised },
  panel: {
    minWidth: 96,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
  },
});
