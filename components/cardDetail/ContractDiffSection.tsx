import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { formatContractDiff } from '@/domain/assessment';
import type { Endpoint } from '@/domain/endpoint';

import { Section } from '../Section';
import { Text } from '../Text';

export function ContractDiffSection({ endpoint }: { endpoint: Endpoint }): ReactElement {
  return (
    <Section title="Contract diff">
      <Text selectable variant="code" style={styles.diff}>
        {formatContractDiff(endpoint)}
      </Text>
    </Section>
  );
}

const styles = StyleSheet.create({
  diff: { padding: spacing.md, backgroundColor: colors.surface },
});
