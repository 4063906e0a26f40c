import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps,
} from 'react-native';
import { TextInput } from 'react-native-paper';

import { colors, MIN_TOUCH_SIZE, RULE_WIDTH, spacing, textStyles } from '@/constants/theme';
import { formatInteger } from '@/domain/numbers';
import { countCodePoints, trimText } from '@/domain/text';

import { Hint } from './Hint';
import { Label, Text } from './Text';

/** The counter appears from this share of `lengthLimit`. */
const COUNTER_THRESHOLD = 0.8;
/** Longer text scrolls inside the field, so that the caret stays above the keyboard. */
const MAX_INPUT_HEIGHT = 160;

export interface TextFieldHandle {
  focus: () => void;
  /** Measures the field, with its label and message, relative to `ancestor`. */
  measureLayout: (ancestor: View, onMeasure: (top: number, height: number) => void) => void;
}

export interface TextFieldProps extends Omit<
  TextInputProps,
  'style' | 'selectionColor' | 'cursorColor' | 'maxLength'
> {
  label: string;
  value: string;
  error?: string;
  warning?: string;
  /** In code points. It drives the counter only: input is never truncated. */
  lengthLimit?: number;
  isCode?: boolean;
  ref?: Ref<TextFieldHandle>;
}

function LengthCounter({
  value,
  lengthLimit,
}: {
  value: string;
  lengthLimit: number;
}): ReactElement | null {
  const length = countCodePoints(trimText(value));
  if (length < lengthLimit * COUNTER_THRESHOLD) return null;
  return (
    <Text variant="small" color={length > lengthLimit ? colors.danger : colors.textTertiary}>
      {formatInteger(length)} / {formatInteger(lengthLimit)}
    </Text>
  );
}

export function TextField({
  label,
  error,
  warning,
  lengthLimit,
  isCode = false,
  ref,
  ...inputProps
}: TextFieldProps): ReactElement {
  const containerRef = useRef<View>(null);
  const inputRef = useRef<NativeTextInput>(null);

  useImperativeHandle(ref, () => ({
    focus: () => inputRef.current?.focus(),
    measureLayout: (ancestor, onMeasure) =>
      containerRef.current?.measureLayout(ancestor, (_left, top, _width, height) =>
        onMeasure(top, height),
      ),
  }));

  const message = error ?? warning;
  return (
    <View ref={containerRef} collapsable={false}>
      <View style={styles.labelRow}>
        <Label aria-hidden>{label}</Label>
        {lengthLimit !== undefined && (
          <LengthCounter value={inputProps.value} lengthLimit={lengthLimit} />
        )}
      </View>
      <TextInput
        {...inputProps}
        ref={inputRef}
        dense
        aria-label={label}
        accessibilityHint={message}
        error={error !== undefined}
        keyboardAppearance="dark"
        // Zero removes Paper's limit of 150%.
        maxFontSizeMultiplier={0}
        underlineColor={colors.outline}
        underlineStyle={styles.underline}
        contentStyle={[styles.input, isCode && styles.codeInput]}
      />
      {message !== undefined && (
        <View style={styles.message}>
          <Hint text={message} isError={error !== undefined} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.codeMedium.fontSize,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingLeft: 0,
    paddingRight: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
  },
  // Paper scales an inactive underline down to a hairline.
  underline: { height: RULE_WIDTH, transform: [{ scaleY: 1 }] },
  codeInput: { fontFamily: textStyles.code.fontFamily },
  message: { marginTop: spacing.sm },
});
