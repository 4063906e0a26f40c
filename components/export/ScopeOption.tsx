import type { ReactElement } from 'react';

import { colors } from '@/constants/theme';

import { ListRow } from '../ListRow';

interface ScopeOptionProps {
  title: string;
  subtitle: string;
  isSelected: boolean;
  onPress: () => void;
}

export function ScopeOption({ isSelected, ...rowProps }: ScopeOptionProps): ReactElement {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      icon={isSelected ? 'check-circle' : 'circle'}
      color={isSelected ? colors.text : colors.textSecondary}
    />
  );
}
