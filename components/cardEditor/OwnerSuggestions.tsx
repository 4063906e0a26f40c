import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { GUTTER, spacing } from '@/constants/theme';
import { useEndpoints, useStoreValue } from '@/context/AppContext';
import { listOwners, suggestOwners } from '@/domain/queries';

import { Chip } from '../Chip';

const MAX_SUGGESTION_COUNT = 6;

interface OwnerSuggestionsProps {
  text: string;
  onSelect: (owner: string) => void;
}

export function OwnerSuggestions({ text, onSelect }: OwnerSuggestionsProps): ReactElement | null {
  const endpoints = useEndpoints();
  const defaultOwner = useStoreValue(({ settings }) => settings.defaultOwner);
  const owners = useMemo(() => listOwners(endpoints, defaultOwner), [endpoints, defaultOwner]);
  const suggestions = suggestOwners(owners, text).slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {suggestions.map((owner) => (
        <Chip
          key={owner}
          label={owner}
          aria-label={`Use owner ${owner}`}
          leadingIcon="user"
          onPress={() => onSelect(owner)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -GUTTER, marginTop: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: GUTTER },
});
