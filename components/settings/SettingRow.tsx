import { useState, type ReactElement } from 'react';

import { useAppContext, useStoreValue } from '@/context/AppContext';
import { SETTING_LABELS } from '@/domain/labels';
import type { SettingName } from '@/domain/settings';

import { TextInputDialog } from '../dialogs/TextInputDialog';
import type { IconName } from '../Icon';
import { Chevron, ListRow } from '../ListRow';

interface SettingRowProps {
  name: SettingName;
  icon: IconName;
  description: string;
  fieldLabel: string;
  placeholder: string;
  lengthLimit: number;
}

export function SettingRow({
  name,
  icon,
  fieldLabel,
  ...dialogProps
}: SettingRowProps): ReactElement {
  const { store } = useAppContext();
  const value = useStoreValue(({ settings }) => settings[name]);
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ListRow
        icon={icon}
        title={SETTING_LABELS[name]}
        subtitle={value || 'Not set'}
        trailing={<Chevron />}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <TextInputDialog
          {...dialogProps}
          title={SETTING_LABELS[name]}
          label={fieldLabel}
          initialText={value}
          onSave={(text) => store.updateSettings((settings) => ({ ...settings, [name]: text }))}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}
