import { NOTE_FIELDS, type Endpoint } from '@/domain/endpoint';
import { MAX_CONSUMER_COUNT } from '@/domain/endpointForm';
import type { Settings } from '@/domain/settings';

import { MAX_LENGTHS } from '@/domain/validation';

import {
  APPROVAL_STEPS,
  buildCard,
  editFields,
  moveToState,
  SHIPPING_STEPS,
  writeNote,
} from './cardHistory';

function repeatToLength(text: string, length: number): string {
  return `${[...text.repeat(length)].slice(0, length - 1).join('')}.`;
}

const LONG_NOTE = repeatToLength(
  'The total field becomes an object. 注文の合計はオブジェクトになります 🚀\n',
  MAX_LENGTHS.note,
);
const LONG_OWNER = repeatToLength(
  'Payments Infrastructure and Reliability 決済基盤 ',
  MAX_LENGTHS.owner,
);

export const EXTREME_SETTINGS: Settings = {
  defaultOwner: LONG_OWNER,
  receiptHeader: repeatToLength(
    '注文API 🚀 release 2027.02 for all regions ',
    MAX_LENGTHS.receiptHeader,
  ),
};

/** Cards at every length limit, with CJK and emoji, and in the rarer states. */
export function buildExtremeRelease(): Endpoint[] {
  const common = {
    owner: LONG_OWNER,
    consumerCount: MAX_CONSUMER_COUNT,
    risk: 'Critical',
  } as const;
  const longNotes = Object.fromEntries(NOTE_FIELDS.map((field) => [field, LONG_NOTE]));
  const longRoute = repeatToLength(
    '/subscriptions/{subscriptionId}/resourceGroups/{resourceGroupName}',
    MAX_LENGTHS.route,
  );
  return [
    buildCard(
      { ...common, ...longNotes, method: 'DELETE', route: longRoute, changeType: 'ResponseShape' },
      [moveToState('InReview'), writeNote(LONG_NOTE)],
      1,
    ),
    buildCard(
      { ...common, method: 'OTHER', route: '/v1/注文/{番号}/🚀', changeType: 'RequestShape' },
      [...SHIPPING_STEPS, moveToState('RolledBack')],
      2,
    ),
    buildCard(
      { ...common, method: 'PATCH', route: '/v1/edited-after-approval', backwardCompatible: 'Yes' },
      [...APPROVAL_STEPS, editFields({ validationProof: 'Rerun after the fix ✅' })],
      3,
    ),
    buildCard(
      {
        ...common,
        method: 'POST',
        route: '/v1/approved-without-fallback',
        changeType: 'VersionBump',
      },
      APPROVAL_STEPS,
      4,
    ),
    buildCard({ owner: 'A', route: '/', risk: 'Low' }, SHIPPING_STEPS, 5),
  ];
}
