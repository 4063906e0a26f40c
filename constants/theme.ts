import { DarkTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import type { TextStyle } from 'react-native';
import { configureFonts } from 'react-native-paper';

import type { Gate } from '@/domain/gate';
import type { ImpactLevel } from '@/domain/impact';
import type { ReleaseStatus } from '@/domain/summary';

export const colors = {
  background: '#000000',
  surface: '#121317',
  surfaceRaised: '#1e1f23',
  divider: '#222222',
  outline: '#333333',
  text: '#ffffff',
  textSecondary: '#aaaaaa',
  textTertiary: '#8a8a8a',
  textDisabled: '#5c5c5c',
  textOnSolid: '#000000',
  danger: '#ff5555',
  warning: '#f5b033',
  success: '#22c55e',
  info: '#60a5fa',
  backdrop: '#000000cc',
  pressed: '#ffffff1f',
  pressedOnSolid: '#00000029',
} as const;

export const impactColors: Record<ImpactLevel, string> = {
  High: colors.danger,
  Medium: colors.warning,
  Low: colors.textSecondary,
};

export const gateColors: Record<Gate, string> = {
  Blocked: colors.danger,
  NeedsProof: colors.warning,
  Ready: colors.success,
  Released: colors.info,
};

export const releaseStatusColors: Record<ReleaseStatus, string> = {
  NoGo: colors.danger,
  Hold: colors.warning,
  Go: colors.success,
  AllShipped: colors.info,
};

/** `hexColor` (#rrggbb) at 13% opacity. */
export function getTintColor(hexColor: string): string {
  return `${hexColor}21`;
}

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const GUTTER = spacing.lg;
export const RULE_WIDTH = 1;
export const MIN_TOUCH_SIZE = 44;
export const ANIMATION_DURATION_MS = 180;

/** One family per weight: with `fontWeight`, Android falls back to the system font. */
export const fontFamilies = {
  light: 'Inter-Light',
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  mono: 'IBMPlexMono-Regular',
} as const;

export const textStyles = {
  displayLarge: { fontFamily: fontFamilies.light, fontSize: 40, lineHeight: 48 },
  display: { fontFamily: fontFamilies.light, fontSize: 28, lineHeight: 36 },
  figure: { fontFamily: fontFamilies.light, fontSize: 22, lineHeight: 28 },
  title: { fontFamily: fontFamilies.semiBold, fontSize: 18, lineHeight: 24 },
  dialogTitle: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 15,
    lineHeight: 21,
    letterSpacing: 1.4,
    textTransform: 'uppercase',
  },
  body: { fontFamily: fontFamilies.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fontFamilies.semiBold, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fontFamilies.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fontFamilies.semiBold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
  codeLarge: { fontFamily: fontFamilies.mono, fontSize: 22, lineHeight: 30 },
  codeMedium: { fontFamily: fontFamilies.mono, fontSize: 16, lineHeight: 24 },
  code: { fontFamily: fontFamilies.mono, fontSize: 14, lineHeight: 20 },
  codeSmall: { fontFamily: fontFamilies.mono, fontSize: 12, lineHeight: 18 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textStyles;

// Not derived from MD3DarkTheme, because importing it puts all of Paper in the release bundle.
export const paperTheme = {
  dark: true,
  roundness: 0,
  fonts: configureFonts({ config: { fontFamily: fontFamilies.regular, letterSpacing: 0 } }),
  colors: {
    primary: colors.text,
    onPrimary: colors.textOnSolid,
    background: colors.background,
    surface: colors.surface,
    surfaceVariant: 'transparent',
    onSurface: colors.text,
    onSurfaceVariant: colors.textTertiary,
    onSurfaceDisabled: colors.textDisabled,
    inverseSurface: colors.surfaceRaised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.info,
    outline: colors.outline,
    error: colors.danger,
    backdrop: colors.backdrop,
    shadow: 'transparent',
    elevation: { level0: 'transparent', level1: colors.surface },
  },
};

export const navigationTheme: NavigationTheme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.background, card: colors.background },
};
