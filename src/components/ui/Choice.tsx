import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, getTintStyle, radii, sizes, space, type ColorName } from '@/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const TEXT_VARIANTS = { chip: 'smallStrong', tile: 'bodyStrong' } as const;

interface ChoiceProps extends Omit<TouchableProps, 'label' | 'children'> {
  text: string;
  /** The spoken label, where `text` is not clear alone. */
  label?: string;
  /** A chip is as wide as its text. Tiles share their row. */
  shape?: 'chip' | 'tile';
  color?: ColorName;
  icon?: { name: IconName; size: number };
}

/** One selectable option. */
export function Choice(props: ChoiceProps): ReactElement {
  const {
    text,
    label = text,
    shape = 'chip',
    color = 'accent',
    icon,
    style,
    ...touchableProps
  } = props;
  const foreground = props.isChecked ? color : 'muted';
  const checkedStyle = { ...getTintStyle(color), borderColor: colors[color] };

  return (
    <Touchable
      label={label}
      style={[styles.choice, styles[shape], style, props.isChecked && checkedStyle]}
      {...touchableProps}
    >
      {icon && (
        <View style={styles.icon}>
          <Icon {...icon} color={foreground} />
        </View>
      )}
      <AppText
        variant={icon ? 'tinyStrong' : TEXT_VARIANTS[shape]}
        color={foreground}
        align="center"
      >
        {text}
      </AppText>
    </Touchable>
  );
}

/** Lays out choices in rows that wrap. */
export function ChoiceGroup(
  props: Pick<ViewProps, 'role' | 'aria-label' | 'children'>,
): ReactElement {
  return <View style={styles.group} {...props} />;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  choice: {
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: space.inline,
    borderWidth: 1,
    borderColor: colors.raised,
    backgroundColor: colors.raised,
  },
  chip: { paddingHorizontal: 14, borderRadius: sizes.touchTarget / 2 },
  tile: { flexGrow: 1, minWidth: '17.5%', borderRadius: radii.control },
  icon: { height: 26, justifyContent: 'center' },
});
