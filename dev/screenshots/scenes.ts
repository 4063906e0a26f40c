import { serializeBackup } from '@/storage/backupFile';

import { buildSampleRelease, SAMPLE_SETTINGS } from '../data/sampleRelease';
import {
  dragRow,
  enterText,
  openCard,
  openTab,
  pickBackupFile,
  releaseRow,
  tapControl,
  type Step,
} from './steps';

/** One state of the app, and the steps that reach it from the launch of a preview scenario. */
export interface Scene {
  name: string;
  scenario: string;
  steps: readonly Step[];
}

const BACKUP = serializeBackup(
  { endpoints: buildSampleRelease(), settings: SAMPLE_SETTINGS },
  new Date(),
);

const OPEN_LIST = openTab('Cards');
const OPEN_SETTINGS = openTab('Settings');
const SELECT_ALL = [tapControl('Select cards'), tapControl('Select all')];
const SHARE_CSV = [tapControl('Export CSV'), tapControl('Share CSV')];
const SAVE_NEW_CARD = [
  tapControl('New card'),
  enterText('Route', '/v1/refunds'),
  tapControl('Save'),
];

/** Shown with both the sample and the extreme data. */
const CONTENT_STEPS: Record<string, Step[]> = {
  dashboard: [],
  list: [OPEN_LIST],
  selection: [
    OPEN_LIST,
    tapControl('Select cards'),
    tapControl(/^POST/, 'checkbox'),
    tapControl(/^PATCH/, 'checkbox'),
  ],
  detail: [openCard(0)],
  'detail-delete': [openCard(0), tapControl('More actions'), tapControl('Delete')],
  'state-picker': [openCard(0), tapControl('Change state')],
  editor: [openCard(0), tapControl('Edit')],
  matrix: [tapControl('Matrix'), tapControl(/^Critical risk, 21/)],
  export: [tapControl('Export CSV')],
  settings: [OPEN_SETTINGS],
  'settings-header': [OPEN_SETTINGS, tapControl(/^Receipt header/)],
};

const STEPS_BY_SCENARIO: Record<string, Record<string, Step[]>> = {
  sample: {
    ...CONTENT_STEPS,
    'receipt-toast': [tapControl('Copy diff receipt')],
    'list-swipe-left': [OPEN_LIST, dragRow(-110)],
    'list-swipe-right': [OPEN_LIST, dragRow(110)],
    'list-undo': [OPEN_LIST, dragRow(-110), releaseRow()],
    'list-filter': [tapControl(/^See all/), tapControl(/^Gate filter/)],
    'list-no-match': [
      tapControl(/^Ready gates/),
      enterText('Search route or owner', 'refunds', 'searchbox'),
    ],
    'list-archived': [OPEN_LIST, tapControl('Archived', 'checkbox')],
    'selection-state': [tapControl(/^Ready gates/), ...SELECT_ALL, tapControl('Change state')],
    'selection-no-transition': [OPEN_LIST, ...SELECT_ALL, tapControl('Change state')],
    'detail-timeline': [openCard(2)],
    'detail-menu': [openCard(2), tapControl('More actions')],
    'detail-note': [openCard(2), tapControl('Add note')],
    'detail-archived': [openCard(2), tapControl('More actions'), tapControl('Archive')],
    'editor-new': [tapControl('New card')],
    'editor-errors': [
      tapControl('New card'),
      enterText('Route', 'orders'),
      enterText('Owner', ''),
      enterText('Consumers', '1.5'),
      tapControl('Save'),
    ],
    'editor-warnings': [
      tapControl('New card'),
      tapControl('State: Shipped', 'radio'),
      enterText('Route', '/v1/orders/'),
    ],
    'editor-discard': [
      tapControl('New card'),
      enterText('Route', '/v1/refunds'),
      tapControl('Cancel'),
    ],
    'matrix-unselected': [tapControl('Matrix'), tapControl('Include archived cards', 'switch')],
    'settings-erase': [
      OPEN_SETTINGS,
      tapControl(/^Erase all data/),
      enterText('Type ERASE to confirm', 'ERASE'),
    ],
    'settings-delete-archived': [OPEN_SETTINGS, tapControl(/^Delete archived cards/)],
    'restore-wrong-file': [OPEN_SETTINGS, pickBackupFile('route,method')],
    'scoring-help': [OPEN_SETTINGS, tapControl(/^How scores and gates work/)],
  },
  extreme: {
    ...CONTENT_STEPS,
    'detail-rolled-back': [openCard(1)],
    'detail-edited-after-approval': [openCard(2)],
    'state-picker-warning': [openCard(3), tapControl('Change state')],
    'detail-shipped': [openCard(4)],
    'list-no-archived': [OPEN_LIST, tapControl('Archived', 'checkbox')],
  },
  empty: {
    dashboard: [],
    list: [OPEN_LIST],
    matrix: [tapControl('Matrix')],
    restore: [OPEN_SETTINGS, pickBackupFile(BACKUP)],
  },
  'cards-500': { dashboard: [], matrix: [tapControl('Matrix')] },
  hold: { dashboard: [] },
  go: { dashboard: [] },
  'all-shipped': { dashboard: [] },
  'all-archived': { dashboard: [], export: [tapControl('Export CSV')] },
  launch: { screen: [] },
  'read-error': { screen: [], erase: [tapControl('Erase all data')] },
  'newer-schema': { screen: [] },
  'render-error': { screen: [openCard(0)] },
  'corrupt-data': { dashboard: [], delete: [tapControl('Delete the copy')] },
  'storage-full': {
    dashboard: [],
    editor: SAVE_NEW_CARD,
    settings: [OPEN_SETTINGS],
    restore: [OPEN_SETTINGS, pickBackupFile(BACKUP)],
  },
  'write-error': {
    editor: SAVE_NEW_CARD,
    note: [
      openCard(0),
      tapControl('Add note'),
      enterText('Note', 'Support is informed.'),
      tapControl('Save'),
    ],
    archive: [OPEN_LIST, dragRow(-110), releaseRow()],
  },
  'clipboard-error': { toast: [tapControl('Copy diff receipt')] },
  'file-error': { export: SHARE_CSV, backup: [OPEN_SETTINGS, tapControl(/^Save a backup/)] },
  'sharing-unavailable': { export: SHARE_CSV },
  'share-error': { export: SHARE_CSV },
};

export const SCENES: readonly Scene[] = Object.entries(STEPS_BY_SCENARIO).flatMap(
  ([scenario, stepsByName]) =>
    Object.entries(stepsByName).map(([name, steps]) => ({
      name: `${scenario}-${name}`,
      scenario,
      steps,
    })),
);
