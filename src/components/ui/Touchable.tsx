import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes } from '@/theme';

export interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  role?: 'button' | 'link' | 'checkbox' | 'radio' | 'switch';
  /** The state of a checkbox, radio or switch. Pressing one gives a haptic tick. */
  isChecked?: boolean;
  isExpanded?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  hint?: string;
  /** Spoken after the label, also when the user has turned hints off. */
  valueText?: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a required label, a 44-point height and a pressed state. */
export function Touchable(props: TouchableProps): ReactElement {
  const {
    label,
    role = 'button',
    isChecked,
    isExpanded,
    isDisabled,
    isBusy,
    hint,
    valueText,
    onPress,
    style,
    children,
  } = props;

  function handlePress(): void {
    if (isChecked !== undefined) void selectionAsync();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={isChecked}
      aria-expanded={isExpanded}
      aria-busy={isBusy}
      aria-valuetext={valueText}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  base: { minHeight: sizes.touchTarget },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
