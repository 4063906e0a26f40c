import type { ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { gateColors } from '@/constants/theme';
import { GATES } from '@/domain/gate';
import { formatGateCount } from '@/domain/labels';
import type { GateCounts } from '@/domain/summary';

import { layOutGateSegments } from '../gateSegments';
import { Section } from '../Section';
import { Legend } from './Legend';

const HEIGHT = 8;
const GAP_PERCENT = 0.6;

export function GateBar({ gateCounts }: { gateCounts: GateCounts }): ReactElement {
  return (
    <Section title="Gates">
      <Svg aria-hidden width="100%" height={HEIGHT}>
        {layOutGateSegments(gateCounts, 100, GAP_PERCENT).map(({ gate, offset, length }) => (
          <Rect
            key={gate}
            x={`${offset}%`}
            width={`${length}%`}
            height={HEIGHT}
            fill={gateColors[gate]}
          />
        ))}
      </Svg>
      <Legend
        entries={GATES.map((gate) => ({
          label: formatGateCount(gate, gateCounts[gate]),
          color: gateColors[gate],
        }))}
      />
    </Section>
  );
}
