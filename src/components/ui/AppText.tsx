import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { colors, typeScale, type ColorName, type TextVariant } from '@/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: AppTextProps): ReactElement {
  return (
    <Text
      style={[typeScale[variant], { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
