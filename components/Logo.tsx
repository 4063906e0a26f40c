import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/constants/theme';

export function Logo({ size = 24 }: { size?: number }): ReactElement {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d="M7 3H3v18h4M17 3h4v18h-4M14 8l-4 8"
        fill="none"
        stroke={colors.text}
        strokeWidth={2}
        strokeLinecap="square"
      />
    </Svg>
  );
}
