import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { space } from '@/theme';

import type { FieldGroupProps } from './log-day-form';

const SCALES = {
  mood: { title: 'Mood', lowText: 'Low', highText: 'Great' },
  energy: { title: 'Energy', lowText: 'Drained', highText: 'Energised' },
  sleepFelt: { title: 'Sleep felt', lowText: 'Poor', highText: 'Restful' },
};
const SCALE_VALUES = [1, 2, 3, 4, 5];

/** A 1–5 answer. Pressing the selected value clears it. */
export function ScaleField({
  control,
  name,
}: FieldGroupProps & { name: keyof typeof SCALES }): ReactElement {
  const { field } = useController({ control, name });
  const { title, lowText, highText } = SCALES[name];

  return (
    <View style={styles.field}>
      <AppText variant="section" role="heading">
        {title}
      </AppText>
      <ChoiceGroup role="radiogroup" aria-label={title}>
        {SCALE_VALUES.map((value) => (
          <Choice
            key={value}
            role="radio"
            shape="tile"
            text={String(value)}
            label={`${title} ${value} of 5`}
            hint={`1 is ${lowText}, 5 is ${highText}`}
            isChecked={field.value === value}
            onPress={() => field.onChange(field.value === value ? null : value)}
          />
        ))}
      </ChoiceGroup>
      <View aria-hidden style={styles.ends}>
        <AppText variant="small" color="muted">
          {lowText}
        </AppText>
        <AppText variant="small" color="muted">
          {highText}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.inline },
  ends: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -2 },
});
