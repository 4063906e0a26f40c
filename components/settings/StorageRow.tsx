import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useEndpoints, useUsagePercent } from '@/context/AppContext';
import { formatCount } from '@/domain/numbers';
import { USAGE_WARNING_PERCENT } from '@/storage/capacity';

import { ListRow } from '../ListRow';

export function StorageRow(): ReactElement {
  const endpoints = useEndpoints();
  const usagePercent = useUsagePercent();
  const archivedCount = endpoints.filter(({ archived }) => archived).length;
  const usage = usagePercent === 0 && endpoints.length > 0 ? 'under 1%' : `${usagePercent}%`;
  const meterColor = usagePercent >= USAGE_WARNING_PERCENT ? colors.warning : colors.text;
  return (
    <ListRow
      icon="hard-drive"
      title="Storage"
      subtitle={`${formatCount(endpoints.length, 'card')}, ${archivedCount} archived · ${usage} used`}
      trailing={
        <View style={styles.meter}>
          <View
            style={[styles.meterValue, { width: `${usagePercent}%`, backgroundColor: meterColor }]}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  meter: { width: 56, backgroundColor: colors.outline },
  meterValue: { height: 4, minWidth: 2 },
});
