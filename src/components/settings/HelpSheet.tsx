import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/theme';

interface HelpSheetProps {
  title: string;
  steps: string[];
  onClose: () => void;
}

/** Numbered instructions. */
export function HelpSheet({ steps, ...sheetProps }: HelpSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <AppText variant="bodyStrong" color="accent">
            {index + 1}
          </AppText>
          <AppText style={styles.text}>{step}</AppText>
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.gap },
  text: { flex: 1 },
});
