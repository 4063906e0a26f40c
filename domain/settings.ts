export interface Settings {
  defaultOwner: string;
  receiptHeader: string;
}

export const SETTING_NAMES = ['defaultOwner', 'receiptHeader'] as const;
export type SettingName = (typeof SETTING_NAMES)[number];

export const DEFAULT_SETTINGS: Settings = { defaultOwner: '', receiptHeader: '' };
