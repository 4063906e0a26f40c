import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATH } from '@/constants/logo';
import { colors } from '@/constants/theme';

export function Logo({ size = 24 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path d={LOGO_PATH} fill="none" stroke={colors.text} strokeWidth={2} strokeLinecap="square" />
    </Svg>
  );
}
