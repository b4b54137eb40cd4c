import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';

export function PatternNoteLine({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.line}>
      <Icon name="repeat" color="accent" size={16} />
      <AppText variant="small" style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: 6, marginTop: 6 },
  text: { flex: 1 },
});
