import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HRV_EXPLANATION } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { HRV_BASELINE_DAYS, MIN_BASELINE_SAMPLES } from '@/domain/biometrics';
import { space } from '@/theme';

const TITLE = 'What is HRV?';

export function HrvExplanation(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View style={styles.row}>
      <TextButton title={TITLE} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={TITLE} onClose={() => setIsOpen(false)}>
          <AppText>{HRV_EXPLANATION}</AppText>
          <AppText color="muted">
            {`The shaded band is your usual range. It comes from the ${HRV_BASELINE_DAYS} days before today, once ${MIN_BASELINE_SAMPLES} of them have a reading. A reading below it turns on Quiet Mode for the day.`}
          </AppText>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The button's touch target overlaps the card's padding.
  row: { alignItems: 'flex-start', marginTop: -space.inline, marginBottom: -space.gap },
});
