import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '@/constants/theme';
import type { Endpoint } from '@/domain/endpoint';

import { cardRowStyle, CardSummary, describeCard } from '../CardSummary';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface SelectableRowProps {
  endpoint: Endpoint;
  isSelected: boolean;
  onPress: () => void;
}

export function SelectableRow({ endpoint, isSelected, onPress }: SelectableRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={describeCard(endpoint)}
      onPress={onPress}
      style={[cardRowStyle, isSelected && styles.selectedRow]}
    >
      <Icon
        name={isSelected ? 'check-square' : 'square'}
        color={isSelected ? colors.text : colors.textTertiary}
      />
      <CardSummary endpoint={endpoint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  selectedRow: { backgroundColor: colors.surface },
});
