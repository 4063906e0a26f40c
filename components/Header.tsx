import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, fontFamilies, GUTTER, RULE_WIDTH, spacing } from '@/constants/theme';

import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title?: string;
  /** A count after the title. */
  detail?: string;
  leading?: ReactNode;
  /** The trailing actions. */
  children?: ReactNode;
}

export function Header({ title, detail, leading, children }: HeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      {leading}
      <View style={[styles.titles, leading === undefined && styles.titlesAtGutter]}>
        {title !== undefined && (
          <Text role="heading" variant="title">
            {title}
          </Text>
        )}
        {detail !== undefined && (
          <Text variant="title" color={colors.textTertiary} style={styles.detail}>
            {detail}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

export function BackButton({
  icon = 'chevron-left',
  label = 'Back',
}: {
  icon?: IconName;
  label?: string;
}): ReactElement {
  const navigation = useNavigation();

  function goBack(): void {
    // A second tap during the transition would also pop the previous screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <IconButton icon={icon} label={label} onPress={goBack} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderBottomWidth: RULE_WIDTH,
    borderColor: colors.divider,
  },
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  titlesAtGutter: { paddingLeft: GUTTER - spacing.xs },
  detail: { fontFamily: fontFamilies.light },
});
