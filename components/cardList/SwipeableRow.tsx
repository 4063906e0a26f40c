import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RectButton } from 'react-native-gesture-handler';

import { colors } from '@/constants/theme';
import type { CardCommands } from '@/context/useCardCommands';
import type { Endpoint } from '@/domain/endpoint';

import { createArchiveAction } from '../archiveAction';
import { cardRowStyle, CardSummary, describeCard } from '../CardSummary';
import { SwipeActions, type RowAction } from './SwipeActions';

interface SwipeableRowProps {
  endpoint: Endpoint;
  commands: CardCommands;
  onPress: () => void;
  onLongPress: () => void;
  onSwipeStart: () => void;
}

export function SwipeableRow({
  endpoint,
  commands,
  onPress,
  onLongPress,
  onSwipeStart,
}: SwipeableRowProps): ReactElement {
  const archiveAction = createArchiveAction(commands, [endpoint], endpoint.archived);
  const duplicateAction: RowAction = {
    label: 'Duplicate',
    icon: 'copy',
    perform: () => commands.duplicateCard(endpoint),
  };
  const swipeActions = [archiveAction, duplicateAction];

  function performAccessibilityAction(actionName: string): void {
    if (actionName === 'activate') onPress();
    else void swipeActions.find(({ label }) => label === actionName)?.perform();
  }

  // A swipe cancels RectButton's press, but not Pressable's on iOS. RectButton does not forward
  // accessibility actions, so its child is what screen readers focus.
  return (
    <SwipeActions
      leftSwipeAction={archiveAction}
      rightSwipeAction={duplicateAction}
      onSwipeStart={onSwipeStart}
    >
      <RectButton
        importantForAccessibility="no"
        onPress={onPress}
        onLongPress={onLongPress}
        underlayColor={colors.text}
        rippleColor={colors.pressed}
        style={styles.button}
      >
        <View
          accessible
          role="link"
          aria-label={describeCard(endpoint)}
          accessibilityActions={[
            { name: 'activate', label: 'Open' },
            ...swipeActions.map(({ label }) => ({ name: label, label })),
          ]}
          onAccessibilityTap={onPress}
          onAccessibilityAction={({ nativeEvent }) =>
            performAccessibilityAction(nativeEvent.actionName)
          }
          style={cardRowStyle}
        >
          <CardSummary endpoint={endpoint} />
        </View>
      </RectButton>
    </SwipeActions>
  );
}

const styles = StyleSheet.create({
  button: { backgroundColor: colors.background },
});
