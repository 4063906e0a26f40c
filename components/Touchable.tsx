import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { colors, MIN_TOUCH_SIZE } from '@/constants/theme';

interface TouchableProps extends AccessibilityProps {
  onPress: () => void;
  disabled?: boolean;
  /** Set on a light fill, where the default pressed color would not show. */
  isSolid?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a role, a pressed state and the minimum touch size. */
export function Touchable({
  role = 'button',
  isSolid = false,
  onPress,
  style,
  children,
  ...props
}: TouchableProps): ReactElement {
  const pressedColor = isSolid ? colors.pressedOnSolid : colors.pressed;
  return (
    <TouchableRipple
      {...props}
      role={role}
      onPress={() => onPress()}
      rippleColor={pressedColor}
      underlayColor={pressedColor}
      style={[styles.target, style]}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE },
});
