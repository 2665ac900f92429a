import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { TARGET } from '@/constants/theme';

import { isSecondTap } from './second-tap';
import { spaceKeyProps } from './space-key';

interface Props {
  /** What a screen reader says. */
  label: string;
  onPress(): void;
  children: ReactNode;
  role?: 'button' | 'checkbox' | 'radio' | 'switch' | 'tab';
  /** Checked, or for a tab selected. */
  on?: boolean;
  expanded?: boolean;
  disabled?: boolean;
  /** Otherwise a double tap counts once, so it neither undoes itself nor lands on the next screen. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});

/** Everything that can be pressed: named, at least 44 points each way, and visibly pressed. */
export function Touchable({
  label,
  onPress,
  children,
  role = 'button',
  on,
  expanded,
  disabled,
  repeatable,
  style,
}: Props): ReactNode {
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-expanded={expanded}
      disabled={disabled}
      onPress={(event) => (repeatable || !isSecondTap(event)) && onPress()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...(role !== 'button' && { [role === 'tab' ? 'aria-selected' : 'aria-checked']: !!on })}
      {...(role !== 'button' && !disabled && spaceKeyProps(onPress))}
    >
      {children}
    </Pressable>
  );
}
