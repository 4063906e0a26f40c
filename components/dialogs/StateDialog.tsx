import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAppContext } from '@/context/AppContext';
import { useAsyncAction } from '@/context/useAsyncAction';
import type { Endpoint, EndpointState } from '@/domain/endpoint';
import { STATE_LABELS } from '@/domain/labels';
import { getCommonTransitions } from '@/domain/lifecycle';
import { formatCount } from '@/domain/numbers';

import { Dialog } from './Dialog';
import { StateOption } from './StateOption';

interface StateDialogProps {
  endpoints: readonly Endpoint[];
  /** Called after the write, before `onClose`. */
  onChanged?: (toState: EndpointState) => void;
  onClose: () => void;
}

function describeChoice(endpoints: readonly Endpoint[], hasTransitions: boolean): string {
  const states = [...new Set(endpoints.map(({ state }) => STATE_LABELS[state]))].join(', ');
  if (!hasTransitions) {
    return `These cards have no next state in common (${states}). Select cards that are in the same state.`;
  }
  return endpoints.length === 1
    ? `Move this card from ${states} to:`
    : `Move ${formatCount(endpoints.length, 'card')} from ${states} to:`;
}

/** Offers the transitions that all of `endpoints` allow, each with its result. */
export function StateDialog({
  endpoints: currentEndpoints,
  onChanged,
  onClose,
}: StateDialogProps): ReactElement {
  // Fixed at opening, so that the options stay the same between the write and the closing.
  const [endpoints] = useState(currentEndpoints);
  const { actions } = useAppContext();
  const { runAction, errorMessage } = useAsyncAction();
  const transitions = getCommonTransitions(endpoints);

  async function changeState(toState: EndpointState): Promise<void> {
    await actions.changeState(
      endpoints.map(({ id }) => id),
      toState,
    );
    onChanged?.(toState);
    onClose();
  }

  return (
    <Dialog
      title="Change state"
      description={describeChoice(endpoints, transitions.length > 0)}
      errorMessage={errorMessage}
      onDismiss={onClose}
      buttons={[{ label: 'Cancel', onPress: onClose }]}
    >
      {transitions.length > 0 && (
        <View style={styles.options}>
          {transitions.map((toState) => (
            <StateOption
              key={toState}
              endpoints={endpoints}
              toState={toState}
              onPress={() => runAction(() => changeState(toState))}
            />
          ))}
        </View>
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  options: { gap: spacing.sm },
});
