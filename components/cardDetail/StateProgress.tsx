import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import type { EndpointState } from '@/domain/endpoint';
import { STATE_LABELS } from '@/domain/labels';

import { Text } from '../Text';

const MIN_STEP_WIDTH = 68;

export function StateProgress({ state }: { state: EndpointState }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isRolledBack = state === 'RolledBack';
  const steps: EndpointState[] = [
    'Draft',
    'InReview',
    'Approved',
    isRolledBack ? 'RolledBack' : 'Shipped',
  ];
  const currentIndex = steps.indexOf(state);
  const currentColor = isRolledBack ? colors.danger : colors.text;

  return (
    <View accessible role="img" aria-label={`State: ${STATE_LABELS[state]}`} style={styles.steps}>
      {steps.map((step, index) => {
        const isCurrent = index === currentIndex;
        const otherBarColor = index < currentIndex ? colors.text : colors.outline;
        return (
          <View key={step} style={[styles.step, { flexBasis: MIN_STEP_WIDTH * fontScale }]}>
            <View
              style={[styles.bar, { backgroundColor: isCurrent ? currentColor : otherBarColor }]}
            />
            <Text
              variant={isCurrent ? 'smallStrong' : 'small'}
              color={isCurrent ? currentColor : colors.textTertiary}
            >
              {STATE_LABELS[step]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xs,
    rowGap: spacing.sm,
    marginTop: spacing.sm,
  },
  step: { flexGrow: 1, gap: spacing.sm },
  bar: { height: 3 },
});
