import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { maxTextScales, space } from '@/theme';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface StepperProps {
  /** Names the value in the buttons' spoken labels. */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  valueText,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const announcedTextRef = useRef(valueText);
  useEffect(() => {
    if (valueText !== announcedTextRef.current) {
      AccessibilityInfo.announceForAccessibility(valueText);
    }
    announcedTextRef.current = valueText;
  }, [valueText]);

  return (
    <View style={styles.stepper}>
      <RoundButton
        label={`Decrease ${label}`}
        icon="remove"
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText
        variant="metric"
        maxFontSizeMultiplier={maxTextScales.control}
        align="center"
        style={styles.value}
      >
        {valueText}
      </AppText>
      <RoundButton
        label={`Increase ${label}`}
        icon="add"
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: space.inline },
  value: { flex: 1 },
});
