import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintStyle, radii, sizes, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function IconTile({
  name,
  color = 'accent',
  size = sizes.tile,
}: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, getTintStyle(color), { width: size, height: size }]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
