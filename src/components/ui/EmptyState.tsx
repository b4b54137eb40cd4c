import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '@/theme';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  color,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <View style={styles.summary}>
        <IconTile name={icon} color={color} size={56} />
        <AppText variant="section" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <AppText color="muted" align="center">
          {message}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', gap: space.inline },
  summary: { alignItems: 'center', gap: space.tight, paddingVertical: space.gap },
  title: { marginTop: space.inline },
});
