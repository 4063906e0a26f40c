import type { ReactElement, ReactNode } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { colors, textStyles, type TextVariant } from '@/constants/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color = colors.text,
  style,
  ...props
}: TextProps): ReactElement {
  return <PaperText {...props} style={[textStyles[variant], { color }, style]} />;
}

export function Caption(props: Omit<TextProps, 'variant'>): ReactElement {
  return <Text variant="caption" color={colors.textSecondary} {...props} />;
}

export function Label(props: Omit<TextProps, 'variant'>): ReactElement {
  return <Text variant="label" color={colors.textTertiary} {...props} />;
}
