import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Decorative: the surrounding control or text carries the meaning. */
export function Icon({ name, color = 'muted', size = 20 }: IconProps): ReactElement {
  return <Ionicons name={name} color={colors[color]} size={size} aria-hidden />;
}
