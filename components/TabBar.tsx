import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, RULE_WIDTH, spacing } from '@/constants/theme';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** A label is one word, which cannot wrap; at this scale the longest still fits 320 pt. */
const MAX_LABEL_SCALE = 1.6;

/** React Native maps `tab` to no VoiceOver trait. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Unlike React Navigation's tab bar, this one grows with the text size. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const focusedKey = state.routes[state.index]?.key ?? '';
  const screenStyle = descriptors[focusedKey]?.options.tabBarStyle as ViewStyle | undefined;
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }, screenStyle]}>
      {state.routes.map(({ key, name }) => {
        const focused = key === focusedKey;
        const color = focused ? colors.text : colors.textTertiary;

        function selectTab(): void {
          // Lists listen for this event, to scroll to their top.
          navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
          if (!focused) navigation.navigate(name);
        }

        return (
          <Touchable
            key={key}
            role={TAB_ROLE}
            aria-label={name}
            aria-selected={focused}
            onPress={selectTab}
            style={styles.tab}
          >
            {descriptors[key]?.options.tabBarIcon?.({ focused, color, size: 22 })}
            <Text variant="small" color={color} maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: RULE_WIDTH,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
