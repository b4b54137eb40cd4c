import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface RoundButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  isDisabled?: boolean;
}

export function RoundButton({ icon, ...props }: RoundButtonProps): ReactElement {
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} color="text" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
});
