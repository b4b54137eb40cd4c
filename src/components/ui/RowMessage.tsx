import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { Notice } from './Notice';

/** A notice under a list row. */
export function RowMessage(props: ComponentProps<typeof Notice>): ReactElement {
  return (
    <View style={styles.message}>
      <Notice {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  message: { marginBottom: space.gap },
});
