import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';

import { ListRow } from '../ListRow';

interface ArchivedToggleProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. The platform's own switch is rounded, and too small a target. */
export function ArchivedToggle({ isOn, onChange }: ArchivedToggleProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title="Include archived cards"
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={[styles.thumb, isOn && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 44, padding: 3, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.text },
  thumb: { width: 18, height: 18, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.textOnSolid },
});
