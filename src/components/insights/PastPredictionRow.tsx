import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import type { PastPrediction } from '@/domain/prediction-record';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { space } from '@/theme';

const OUTCOMES = {
  inside: { text: 'In range', color: 'positive', icon: 'checkmark' },
  outside: { text: 'Outside range', color: 'accent' },
  noRange: { text: 'No range yet' },
} as const;

function describeError(errorDays: number): string {
  if (errorDays === 0) return 'on the day';
  return `${formatCount(Math.abs(errorDays), 'day')} ${errorDays > 0 ? 'later' : 'earlier'}`;
}

function getOutcome(isInRange: boolean | null): keyof typeof OUTCOMES {
  if (isInRange === null) return 'noRange';
  return isInRange ? 'inside' : 'outside';
}

export function PastPredictionRow({ prediction }: { prediction: PastPrediction }): ReactElement {
  const { predictedDate, actualDate, errorDays, isInRange } = prediction;
  const { formatDate } = useDateFormatter();

  return (
    <View accessible style={styles.row}>
      <View style={styles.line}>
        <AppText style={styles.text}>{`Started ${formatDate(actualDate, 'dayMonth')}`}</AppText>
        <Pill {...OUTCOMES[getOutcome(isInRange)]} />
      </View>
      <AppText variant="small" color="muted">
        {`Predicted ${formatDate(predictedDate, 'dayMonth')}, came ${describeError(errorDays)}`}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10, gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.inline,
  },
  text: { flexShrink: 1 },
});
