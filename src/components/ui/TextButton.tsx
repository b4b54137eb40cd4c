import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface TextButtonProps {
  title: string;
  /** The spoken label, where `title` is not clear alone. */
  label?: string;
  isExpanded?: boolean;
  onPress: () => void;
}

export function TextButton({ title, label = title, ...props }: TextButtonProps): ReactElement {
  return (
    <Touchable label={label} style={styles.button} {...props}>
      <AppText variant="smallStrong" color="accent">
        {title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget, justifyContent: 'center', alignItems: 'flex-end' },
});
