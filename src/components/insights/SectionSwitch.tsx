import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, maxTextScales, radii, space } from '@/theme';

const SECTIONS = [
  { name: 'body', label: 'Body' },
  { name: 'cycles', label: 'Cycles' },
  { name: 'patterns', label: 'Patterns' },
] as const;

export type SectionName = (typeof SECTIONS)[number]['name'];

interface SectionSwitchProps {
  value: SectionName;
  onChange: (value: SectionName) => void;
}

export function SectionSwitch({ value, onChange }: SectionSwitchProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Insights section" style={styles.track}>
      {SECTIONS.map(({ name, label }) => (
        <Touchable
          key={name}
          role="radio"
          label={label}
          isChecked={name === value}
          onPress={() => onChange(name)}
          style={[styles.segment, name === value && styles.checked]}
        >
          <AppText
            variant="bodyStrong"
            color={name === value ? 'text' : 'muted'}
            maxFontSizeMultiplier={maxTextScales.control}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.tight,
    borderRadius: radii.control,
  },
  checked: { backgroundColor: colors.border },
});
