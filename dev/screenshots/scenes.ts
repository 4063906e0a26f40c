import { serializeBackup } from '@/storage/backupFile';

import { buildSampleRelease, SAMPLE_SETTINGS } from '../data/sampleRelease';
import {
  dragRow,
  enterText,
  openCard,
  openTab,
  pickBackupFile,
  releaseRow,
  tap,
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
const SELECT_ALL = [tap('Select cards'), tap('Select all')];
const SHARE_CSV = [tap('Export CSV'), tap('Share CSV')];
const SAVE_NEW_CARD = [tap('New card'), enterText('Route', '/v1/refunds'), tap('Save')];

/** Shown with both the sample and the extreme data. */
const CONTENT_STEPS: Record<string, Step[]> = {
  dashboard: [],
  list: [OPEN_LIST],
  selection: [OPEN_LIST, tap('Select cards'), tap(/^POST/, 'checkbox'), tap(/^PATCH/, 'checkbox')],
  detail: [openCard(0)],
  'detail-delete': [openCard(0), tap('More actions'), tap('Delete')],
  'state-picker': [openCard(0), tap('Change state')],
  editor: [openCard(0), tap('Edit')],
  matrix: [tap('Matrix'), tap(/^Critical risk, 21/)],
  export: [tap('Export CSV')],
  settings: [OPEN_SETTINGS],
  'settings-header': [OPEN_SETTINGS, tap(/^Receipt header/)],
};

const STEPS_BY_SCENARIO: Record<string, Record<string, Step[]>> = {
  sample: {
    ...CONTENT_STEPS,
    'receipt-toast': [tap('Copy diff receipt')],
    'list-swipe-left': [OPEN_LIST, dragRow(-110)],
    'list-swipe-right': [OPEN_LIST, dragRow(110)],
    'list-undo': [OPEN_LIST, dragRow(-110), releaseRow()],
    'list-filter': [tap(/^See all/), tap(/^Gate filter/)],
    'list-no-match': [
      tap(/^Ready gates/),
      enterText('Search route or owner', 'refunds', 'searchbox'),
    ],
    'list-archived': [OPEN_LIST, tap('Archived', 'checkbox')],
    'selection-state': [tap(/^Ready gates/), ...SELECT_ALL, tap('Change state')],
    'selection-no-transition': [OPEN_LIST, ...SELECT_ALL, tap('Change state')],
    'detail-timeline': [openCard(2)],
    'detail-menu': [openCard(2), tap('More actions')],
    'detail-note': [openCard(2), tap('Add note')],
    'detail-archived': [openCard(2), tap('More actions'), tap('Archive')],
    'editor-new': [tap('New card')],
    'editor-errors': [
      tap('New card'),
      enterText('Route', 'orders'),
      enterText('Owner', ''),
      enterText('Consumers', '1.5'),
      tap('Save'),
    ],
    'editor-warnings': [
      tap('New card'),
      tap('State: Shipped', 'radio'),
      enterText('Route', '/v1/orders/'),
    ],
    'editor-discard': [tap('New card'), enterText('Route', '/v1/refunds'), tap('Cancel')],
    'matrix-unselected': [tap('Matrix'), tap('Include archived cards', 'switch')],
    'settings-erase': [
      OPEN_SETTINGS,
      tap(/^Erase all data/),
      enterText('Type ERASE to confirm', 'ERASE'),
    ],
    'settings-delete-archived': [OPEN_SETTINGS, tap(/^Delete archived cards/)],
    'restore-wrong-file': [OPEN_SETTINGS, pickBackupFile('route,method')],
    'scoring-help': [OPEN_SETTINGS, tap(/^How scores and gates work/)],
  },
  extreme: {
    ...CONTENT_STEPS,
    'detail-rolled-back': [openCard(1)],
    'detail-edited-after-approval': [openCard(2)],
    'state-picker-warning': [openCard(3), tap('Change state')],
    'detail-shipped': [openCard(4)],
    'list-no-archived': [OPEN_LIST, tap('Archived', 'checkbox')],
  },
  empty: {
    dashboard: [],
    list: [OPEN_LIST],
    matrix: [tap('Matrix')],
    restore: [OPEN_SETTINGS, pickBackupFile(BACKUP)],
  },
  'cards-500': { dashboard: [], matrix: [tap('Matrix')] },
  hold: { dashboard: [] },
  go: { dashboard: [] },
  'all-shipped': { dashboard: [] },
  'all-archived': { dashboard: [], export: [tap('Export CSV')] },
  launch: { screen: [] },
  'read-error': { screen: [], erase: [tap('Erase all data')] },
  'newer-schema': { screen: [] },
  'render-error': { screen: [openCard(0)] },
  'corrupt-data': { dashboard: [], delete: [tap('Delete the copy')] },
  'storage-full': {
    dashboard: [],
    editor: SAVE_NEW_CARD,
    settings: [OPEN_SETTINGS],
    restore: [OPEN_SETTINGS, pickBackupFile(BACKUP)],
  },
  'write-error': {
    editor: SAVE_NEW_CARD,
    note: [openCard(0), tap('Add note'), enterText('Note', 'Support is informed.'), tap('Save')],
    archive: [OPEN_LIST, dragRow(-110), releaseRow()],
  },
  'clipboard-error': { toast: [tap('Copy diff receipt')] },
  'file-error': { export: SHARE_CSV, backup: [OPEN_SETTINGS, tap(/^Save a backup/)] },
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
