import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, RULE_WIDTH } from '@/constants/theme';

/** Two equal columns between rules. Each of `cells` needs a key. */
export function CellGrid({ cells }: { cells: readonly ReactElement[] }): ReactElement {
  return (
    <View style={styles.grid}>
      {cells.map((cell, index) => (
        <View key={cell.key} style={[styles.cell, index % 2 === 0 && styles.leftCell]}>
          {cell}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '50%', borderBottomWidth: RULE_WIDTH, borderColor: colors.divider },
  leftCell: { borderRightWidth: RULE_WIDTH },
});
