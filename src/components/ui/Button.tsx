import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, sizes, space, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  calm: { background: 'calm', foreground: 'page' },
  secondary: { background: 'raised', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
  plain: { background: null, foreground: 'muted' },
  plainDanger: { background: null, foreground: 'danger' },
} as const satisfies Record<string, { background: ColorName | null; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isCompact,
  ...props
}: ButtonProps): ReactElement {
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      label={label}
      style={[
        styles.button,
        !isCompact && styles.regular,
        background && { backgroundColor: colors[background] },
      ]}
      {...props}
    >
      {props.isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
      {icon && !props.isBusy && <Icon name={icon} color={foreground} />}
      <AppText variant="bodyStrong" color={foreground} align="center" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inline,
    paddingHorizontal: space.card,
    paddingVertical: space.inline,
    borderRadius: radii.button,
  },
  regular: { minHeight: sizes.button },
  label: { flexShrink: 1 },
});
