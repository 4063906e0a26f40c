import type { ChangeType, EndpointFields, EndpointState } from './endpoint';
import type { Gate, GateReason, GateResult } from './gate';
import type { SettingName } from './settings';
import type { ReleaseStatus } from './summary';

export const CHANGE_TYPE_LABELS: Record<ChangeType, string> = {
  Added: 'Added',
  Removed: 'Removed',
  Renamed: 'Renamed',
  ResponseShape: 'Response shape',
  RequestShape: 'Request shape',
  Auth: 'Auth',
  Behavior: 'Behavior',
  Deprecation: 'Deprecation',
  VersionBump: 'Version bump',
};

export const STATE_LABELS: Record<EndpointState, string> = {
  Draft: 'Draft',
  InReview: 'In review',
  Approved: 'Approved',
  Shipped: 'Shipped',
  RolledBack: 'Rolled back',
};

export const GATE_LABELS: Record<Gate, string> = {
  Blocked: 'Blocked',
  NeedsProof: 'Needs proof',
  Ready: 'Ready',
  Released: 'Released',
};

export const RELEASE_STATUS_LABELS: Record<ReleaseStatus, string> = {
  NoGo: 'No-go',
  Hold: 'Hold',
  Go: 'Go',
  AllShipped: 'All shipped',
};

export const FIELD_LABELS: Record<keyof EndpointFields, string> = {
  route: 'Route',
  method: 'Method',
  changeType: 'Change type',
  owner: 'Owner',
  consumerCount: 'Consumers',
  risk: 'Risk',
  state: 'State',
  backwardCompatible: 'Backward compatible',
  compatibilityNotes: 'Compatibility notes',
  consumerImpact: 'Consumer impact',
  fallbackPlan: 'Fallback plan',
  validationProof: 'Validation proof',
  nextReleaseAction: 'Next release action',
};

export const SETTING_LABELS: Record<SettingName, string> = {
  defaultOwner: 'Default owner',
  receiptHeader: 'Receipt header',
};

/** What moves a card forward, by the reason for its gate. A cleared card has no entry. */
export const NEXT_STEP_LABELS: Partial<Record<GateReason, string>> = {
  'rolled back': 'Move back to Draft',
  'no fallback for breaking change': 'Add a fallback plan',
  'no validation proof': 'Add validation proof',
  'awaiting approval': 'Get approval',
};

export function formatGateResult({ gate, gateReason }: GateResult): string {
  return `${GATE_LABELS[gate]} (${gateReason})`;
}

export function formatGateCount(gate: Gate, count: number): string {
  return `${count} ${GATE_LABELS[gate]}`;
}
