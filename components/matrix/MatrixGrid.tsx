import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GUTTER, impactColors, spacing } from '@/constants/theme';
import { CONSUMER_BANDS, IMPACT_LEVELS } from '@/domain/impact';
import type { MatrixCell, MatrixRow } from '@/domain/matrix';

import { useHasLargeText, useIsCompact } from '../layoutHooks';
import { Caption, Label } from '../Text';
import { Legend } from './Legend';
import { MatrixCellButton } from './MatrixCellButton';

const ROW_LABEL_WIDTH = 60;

const LEGEND_ENTRIES = [...IMPACT_LEVELS]
  .reverse()
  .map((level) => ({ label: `${level} impact`, color: impactColors[level] }));

interface MatrixGridProps {
  rows: readonly MatrixRow[];
  selectedCell: MatrixCell | undefined;
  onSelectCell: (cell: MatrixCell) => void;
}

export function MatrixGrid({ rows, selectedCell, onSelectCell }: MatrixGridProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isCompact = useIsCompact();
  // With large text, each risk goes above its row, so that the cells keep their width.
  const hasLabelColumn = !useHasLargeText();
  const labelWidth = hasLabelColumn ? ROW_LABEL_WIDTH * fontScale : 0;
  return (
    <View style={styles.grid}>
      {/* Screen readers skip the axes, because each cell's name includes its risk and band. */}
      <View aria-hidden style={styles.columnHeadings}>
        <Label style={[styles.centeredText, { marginLeft: labelWidth }]}>Consumers</Label>
        <View style={styles.row}>
          {hasLabelColumn && <Label style={{ width: labelWidth }}>Risk</Label>}
          {CONSUMER_BANDS.map(({ label }) => (
            <Caption key={label} style={[styles.centeredText, styles.column]}>
              {label}
            </Caption>
          ))}
        </View>
      </View>
      {rows.map(({ risk, cells }) => (
        <View key={risk} style={styles.row}>
          <Caption
            aria-hidden
            style={hasLabelColumn ? { width: labelWidth } : styles.labelAboveRow}
          >
            {hasLabelColumn ? risk : `${risk} risk`}
          </Caption>
          {cells.map((cell) => (
            <MatrixCellButton
              key={cell.band.label}
              cell={cell}
              isSelected={cell === selectedCell}
              onPress={() => onSelectCell(cell)}
            />
          ))}
        </View>
      ))}
      <View style={[styles.legend, { marginLeft: isCompact ? 0 : labelWidth }]}>
        <Legend entries={LEGEND_ENTRIES} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GUTTER, paddingTop: spacing.md },
  columnHeadings: { gap: spacing.xs, marginBottom: spacing.xs },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  labelAboveRow: { width: '100%', marginTop: spacing.xs },
  column: { flex: 1 },
  centeredText: { textAlign: 'center' },
  legend: { marginTop: spacing.md, paddingHorizontal: 2 },
});
