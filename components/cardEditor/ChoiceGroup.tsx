import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RULE_WIDTH, spacing } from '@/constants/theme';

import { Chip } from '../Chip';
import { Hint } from '../Hint';
import { Label } from '../Text';

interface ChoiceGroupProps<T extends string> {
  label: string;
  options: readonly T[];
  /** Without it, each option is its own label. */
  labels?: Record<T, string>;
  value: T;
  onChange: (value: T) => void;
  /** A fixed number of equal columns, for a group that needs several lines. */
  columnCount?: number;
  isCode?: boolean;
  warning?: string;
}

/** Joined radio buttons that fill the width, and wrap when they need more. */
export function ChoiceGroup<T extends string>({
  label,
  options,
  labels,
  value,
  onChange,
  columnCount,
  isCode,
  warning,
}: ChoiceGroupProps<T>): ReactElement {
  // Just under an equal share, so that rounding never pushes the last column to the next line.
  const flexBasis = columnCount === undefined ? 'auto' : (`${100 / columnCount - 1}%` as const);
  return (
    <View style={styles.field}>
      <Label aria-hidden>{label}</Label>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Chip
            key={option}
            role="radio"
            aria-checked={option === value}
            aria-label={`${label}: ${labels?.[option] ?? option}`}
            label={labels?.[option] ?? option}
            isSelected={option === value}
            isCode={isCode}
            onPress={() => onChange(option)}
            style={[styles.option, { flexBasis }]}
          />
        ))}
      </View>
      {warning !== undefined && <Hint text={warning} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  // Neighbors overlap by one rule width, so that they share a border.
  options: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingLeft: RULE_WIDTH,
    paddingTop: RULE_WIDTH,
  },
  option: {
    flexGrow: 1,
    marginLeft: -RULE_WIDTH,
    marginTop: -RULE_WIDTH,
    paddingHorizontal: spacing.xs,
  },
});
