import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Message } from '@/context/messages';
import type { EndpointFields } from '@/domain/endpoint';

import { Button } from '../Button';
import { ErrorNotice } from '../Notice';
import { describeResult, ResultChips } from '../ResultChips';

interface EditorFooterProps {
  fields: EndpointFields;
  errorMessage: Message | undefined;
  onSave: () => void;
}

export function EditorFooter({ fields, errorMessage, onSave }: EditorFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice message={errorMessage} />
      <View style={styles.row}>
        <View
          accessible
          role="img"
          aria-label={`Result: ${describeResult(fields)}`}
          style={styles.result}
        >
          <ResultChips fields={fields} />
        </View>
        <Button label="Save" variant="primary" onPress={onSave} style={styles.saveButton} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  result: { flex: 1 },
  saveButton: { minWidth: '32%' },
});
