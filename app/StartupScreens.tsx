import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EraseDialog } from '@/components/dialogs/EraseDialog';
import { Logo } from '@/components/Logo';
import { StatusScreen } from '@/components/StatusScreen';
import { colors } from '@/constants/theme';
import { useAnnouncement } from '@/context/announcements';
import { useAppContext } from '@/context/AppContext';
import { useAsyncAction } from '@/context/useAsyncAction';

export function LaunchScreen(): ReactElement {
  return (
    <View accessible role="progressbar" aria-label="Opening Routebrief" style={styles.launch}>
      <Logo size={72} />
    </View>
  );
}

export function LoadErrorScreen(): ReactElement {
  const { store } = useAppContext();
  const { runAction } = useAsyncAction();
  const [hasRetried, setHasRetried] = useState(false);
  const [isErasing, setIsErasing] = useState(false);
  const title = hasRetried ? 'Still could not open your cards' : 'Could not open your cards';
  useAnnouncement(title);

  async function retryLoad(): Promise<void> {
    await store.load();
    setHasRetried(true);
  }

  return (
    <>
      <StatusScreen
        icon="alert-triangle"
        iconColor={colors.danger}
        title={title}
        description="The phone’s storage did not respond, and nothing was removed. If trying again does not help, free some space and restart the phone."
        buttons={[
          {
            label: 'Try again',
            icon: 'refresh-cw',
            variant: 'primary',
            onPress: () => runAction(retryLoad),
          },
          { label: 'Erase all data', onPress: () => setIsErasing(true) },
        ]}
      />
      {isErasing && (
        <EraseDialog
          consequence="This removes every card, its timeline and your settings."
          onClose={() => setIsErasing(false)}
        />
      )}
    </>
  );
}

export function UpdateRequiredScreen(): ReactElement {
  return (
    <StatusScreen
      icon="arrow-up-circle"
      iconColor={colors.info}
      title="Update Routebrief"
      description="Your cards were saved by a newer version of the app. They are untouched, and will open after you update."
    />
  );
}

const styles = StyleSheet.create({
  launch: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
