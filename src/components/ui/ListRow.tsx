import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { colors } from '@/theme';

import { Icon, type IconName } from './Icon';
import { RowLabel, rowStyles, type RowLabelProps } from './RowLabel';
import { Touchable } from './Touchable';

interface ListRowProps extends RowLabelProps {
  /** Makes the row a button. */
  onPress?: () => void;
  /** Ends a button row. */
  icon?: IconName;
  isExpanded?: boolean;
  isBusy?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const {
    label,
    detail,
    color,
    value,
    onPress,
    icon = 'chevron-forward',
    isExpanded,
    isBusy,
  } = props;
  const content = <RowLabel label={label} detail={detail} value={value} color={color} />;

  if (!onPress) {
    return (
      <View accessible style={rowStyles.row}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      label={value ? `${label}, ${value}` : label}
      valueText={detail}
      isExpanded={isExpanded}
      isBusy={isBusy}
      onPress={onPress}
      style={rowStyles.row}
    >
      {content}
      {isBusy ? (
        <ActivityIndicator color={colors.accent} aria-hidden />
      ) : (
        <Icon name={icon} color={color} size={18} />
      )}
    </Touchable>
  );
}
