import Feather from '@expo/vector-icons/Feather';
import type { FontSource } from 'expo-font';

import plexMonoRegular from '@/assets/fonts/IBMPlexMono-Regular.ttf';
import interLight from '@/assets/fonts/Inter-Light.otf';
import interRegular from '@/assets/fonts/Inter-Regular.otf';
import interSemiBold from '@/assets/fonts/Inter-SemiBold.otf';

import { fontFamilies } from './theme';

export const FONT_ASSETS: Record<string, FontSource> = {
  [fontFamilies.light]: interLight,
  [fontFamilies.regular]: interRegular,
  [fontFamilies.semiBold]: interSemiBold,
  [fontFamilies.mono]: plexMonoRegular,
  ...Feather.font,
};
