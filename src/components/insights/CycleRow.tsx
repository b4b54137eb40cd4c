import type { ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import type { CycleEntry } from '@/store/insights-selectors';
import { colors, radii, space } from '@/theme';

import { describeExclusion, describeLength, describePeriod } from './cycle-text';

interface CycleRowProps {
  entry: CycleEntry;
  /** The length that fills the row. A longer cycle's bar is cut off there. */
  maxLengthDays: number;
  onPress: () => void;
}

export function CycleRow({ entry, maxLengthDays, onPress }: CycleRowProps): ReactElement {
  const { formatDate } = useDateFormatter();
  const title = entry.endDate ? formatDate(entry.startDate, 'dayMonthYear') : 'Current cycle';
  const [length, period] = [describeLength(entry), describePeriod(entry)];
  const exclusion = describeExclusion(entry);
  const barDays = Math.min(entry.lengthDays, maxLengthDays);

  return (
    <Touchable
      label={[title, length, period, exclusion].filter(Boolean).join(', ')}
      hint="Shows whether predictions use this cycle"
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.lines}>
        <View style={styles.line}>
          <AppText color={exclusion ? 'muted' : 'text'}>{title}</AppText>
          <AppText variant="bodyStrong" color={exclusion ? 'muted' : 'text'}>
            {length}
          </AppText>
        </View>
        <View
          style={[
            styles.bar,
            { width: toPercentage(barDays / maxLengthDays) },
            exclusion !== null && styles.excluded,
          ]}
        >
          <View style={[styles.period, { width: toPercentage(entry.periodLength / barDays) }]} />
        </View>
        <View style={styles.line}>
          <AppText variant="small" color="muted">
            {period}
          </AppText>
          {exclusion && (
            <AppText variant="small" color="accent" style={styles.exclusion}>
              {exclusion}
            </AppText>
          )}
        </View>
      </View>
      <Icon name="chevron-forward" size={18} />
    </Touchable>
  );
}

function toPercentage(fraction: number): DimensionValue {
  return `${Math.min(1, fraction) * 100}%`;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.inline, paddingVertical: 10 },
  lines: { flex: 1, gap: space.tight },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.inline,
  },
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden', backgroundColor: colors.border },
  excluded: { opacity: 0.45 },
  period: { height: '100%', backgroundColor: colors.menstrual },
  exclusion: { flexShrink: 1 },
});
