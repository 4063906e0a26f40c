import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '@/constants/theme';
import { useAppContext } from '@/context/AppContext';
import { WRITE_REMEDY, type Message } from '@/context/messages';
import { useToast } from '@/context/ToastContext';
import { useAsyncAction } from '@/context/useAsyncAction';
import { SETTING_LABELS } from '@/domain/labels';
import { formatCount } from '@/domain/numbers';
import type { Backup } from '@/storage/backupFile';
import { applyRestore, type RestorePlan } from '@/storage/restore';

import { Dialog } from '../dialogs/Dialog';
import { MessageDialog } from '../dialogs/MessageDialog';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';

interface RestoreDialogProps {
  backup: Backup;
  plan: RestorePlan;
  onClose: () => void;
}

function describeRestoreError(): Message {
  return {
    title: 'Could not restore; nothing was changed',
    detail: WRITE_REMEDY,
  };
}

function PlanLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color={colors.textSecondary} />
      <Text style={styles.lineText}>{text}</Text>
    </View>
  );
}

/** Shows what restoring `backup` will change, and applies it on confirmation. */
export function RestoreDialog({ backup, plan, onClose }: RestoreDialogProps): ReactElement {
  const { store } = useAppContext();
  const { showToast, showErrorToast } = useToast();
  const { runAction, errorMessage } = useAsyncAction(describeRestoreError);
  const addedCards = formatCount(plan.addedCount, 'card');
  const skippedCards = formatCount(plan.skippedCount, 'card');

  async function restoreCards(): Promise<void> {
    const { areSettingsSaved } = await applyRestore(store, backup);
    const detail = `${addedCards} added, ${plan.skippedCount} skipped.`;
    if (areSettingsSaved) showToast({ title: 'Backup restored', detail });
    else
      showErrorToast({
        title: 'Could not restore the settings',
        detail: `${detail} Restore the file again for its settings.`,
      });
    onClose();
  }

  if (!plan.fitsInStorage) {
    return (
      <MessageDialog
        title="Could not restore"
        description={`Routebrief’s storage has no room for the ${addedCards} that this backup adds. Delete cards that you no longer need, then try again. Nothing was changed.`}
        onClose={onClose}
      />
    );
  }
  if (plan.addedCount === 0 && plan.filledSettings.length === 0) {
    const description =
      plan.skippedCount === 0
        ? 'This backup holds no cards.'
        : `This phone already has the ${skippedCards} in this backup.`;
    return <MessageDialog title="Nothing to restore" description={description} onClose={onClose} />;
  }
  return (
    <Dialog
      title="Restore a backup"
      description="The cards on this phone are not changed or removed."
      errorMessage={errorMessage}
      onDismiss={onClose}
      buttons={[
        { label: 'Cancel', onPress: onClose },
        { label: 'Restore', variant: 'primary', onPress: () => runAction(restoreCards) },
      ]}
    >
      <PlanLine icon="plus" text={`Adds ${addedCards}`} />
      {plan.skippedCount > 0 && (
        <PlanLine icon="skip-forward" text={`Skips ${skippedCards} already on this phone`} />
      )}
      {plan.filledSettings.map((name) => (
        <PlanLine
          key={name}
          icon="settings"
          text={`Sets the ${SETTING_LABELS[name].toLowerCase()} to “${backup.settings[name]}”`}
        />
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lineText: { flex: 1 },
});
