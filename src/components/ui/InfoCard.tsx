import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintStyle, space, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { cardStyles } from './Card';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

interface InfoCardProps {
  icon: IconName;
  color?: ColorName;
  isTinted?: boolean;
  overline?: string;
  title: string;
  /** One paragraph, or one line per entry. */
  details?: string | string[];
  /** Makes the whole card a button. */
  onPress?: () => void;
  children?: ReactNode;
}

/** A card that leads with an icon tile and a short message. */
export function InfoCard(props: InfoCardProps): ReactElement {
  const {
    icon,
    color = 'accent',
    isTinted,
    overline,
    title,
    details = [],
    onPress,
    children,
  } = props;
  const detailLines = [details].flat();
  const style = [cardStyles.card, isTinted && getTintStyle(color)];
  const summary = (
    <View style={styles.row}>
      <View style={styles.tile}>
        <IconTile name={icon} color={color} />
      </View>
      <View style={styles.texts}>
        {overline && (
          <AppText variant="overline" color="muted">
            {overline}
          </AppText>
        )}
        <AppText variant="bodyStrong">{title}</AppText>
        {detailLines.map((line) => (
          <AppText key={line} variant="small" color="muted">
            {line}
          </AppText>
        ))}
      </View>
      {onPress && <Icon name="chevron-forward" />}
    </View>
  );

  if (onPress) {
    const label = [overline, title, ...detailLines].filter(Boolean).join(', ');
    return (
      <Touchable label={label} onPress={onPress} style={style}>
        {summary}
      </Touchable>
    );
  }
  return (
    <View style={style}>
      {summary}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap },
  tile: { alignSelf: 'flex-start' },
  texts: { flex: 1, gap: 1 },
});
