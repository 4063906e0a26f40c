import type { ReactElement } from 'react';

import { useUsagePercent } from '@/context/AppContext';
import { STORAGE_REMEDY } from '@/context/messages';
import { USAGE_WARNING_PERCENT } from '@/storage/capacity';

import { Notice } from '../Notice';
import { TextButton } from '../TextButton';

export function StorageNotice({
  onOpenSettings,
}: {
  onOpenSettings: () => void;
}): ReactElement | null {
  const usagePercent = useUsagePercent();
  if (usagePercent < USAGE_WARNING_PERCENT) return null;
  return (
    <Notice icon="hard-drive" title={`Storage is ${usagePercent}% full`} detail={STORAGE_REMEDY}>
      <TextButton label="Open Settings" onPress={onOpenSettings} />
    </Notice>
  );
}
