import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';
import { ENDPOINT_STATES } from '@/domain/endpoint';
import { GATES } from '@/domain/gate';
import { IMPACT_LEVELS } from '@/domain/impact';
import { GATE_LABELS, STATE_LABELS } from '@/domain/labels';
import type { EndpointFilter } from '@/domain/queries';

import { Chip } from '../Chip';
import { FilterChip } from './FilterChip';
import { SearchField } from './SearchField';

interface FilterBarProps {
  filter: EndpointFilter;
  onChange: (filter: EndpointFilter) => void;
}

export function FilterBar({ filter, onChange }: FilterBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={styles.search}>
        <SearchField
          value={filter.searchText}
          onChangeText={(searchText) => onChange({ ...filter, searchText })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          name="State"
          options={ENDPOINT_STATES}
          labels={STATE_LABELS}
          values={filter.states}
          onChange={(states) => onChange({ ...filter, states })}
        />
        <FilterChip
          name="Impact"
          options={IMPACT_LEVELS}
          values={filter.impactLevels}
          onChange={(impactLevels) => onChange({ ...filter, impactLevels })}
        />
        <FilterChip
          name="Gate"
          options={GATES}
          labels={GATE_LABELS}
          values={filter.gates}
          onChange={(gates) => onChange({ ...filter, gates })}
        />
        <Chip
          role="checkbox"
          aria-checked={filter.archived}
          label="Archived"
          leadingIcon="archive"
          isSelected={filter.archived}
          onPress={() => onChange({ ...filter, archived: !filter.archived })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.divider,
  },
  search: { paddingHorizontal: GUTTER },
  chips: { gap: spacing.xs + 2, paddingHorizontal: GUTTER },
});
