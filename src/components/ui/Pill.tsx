import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintStyle, radii, space, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  text: string;
  color?: ColorName;
  icon?: IconName;
}

/** A tinted badge. */
export function Pill({ text, color = 'muted', icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, getTintStyle(color)]}>
      {icon && <Icon name={icon} color={color} size={14} />}
      <AppText variant="smallStrong" color={color} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: space.tight,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
});
