import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Header } from './Header';
import { Logo } from './Logo';

export function BrandHeader(): ReactElement {
  return (
    <Header
      title="Routebrief"
      leading={
        <View style={styles.logo}>
          <Logo />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  logo: { paddingLeft: spacing.md - 2 },
});
