import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FLOW_LABELS, PHASE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import type { CalendarDay } from '@/domain/calendar';
import type { Rating } from '@/domain/models';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { colors, maxTextScales, radii, type ColorName } from '@/theme';

import { dayMarkStyles, getEntryMark, getFlowDotStyle } from './day-marks';

const RATING_COLORS: Record<Rating, ColorName> = {
  S: 'onAccent',
  A: 'accent',
  B: 'muted',
  C: 'muted',
};

function describeCell(day: CalendarDay, dateText: string): string {
  const parts = [
    dateText,
    day.isToday && 'today',
    day.phase && `${PHASE_LABELS[day.phase].toLowerCase()} phase`,
    day.rating && `rating ${day.rating}`,
    day.flow === 'none' ? day.hasLog && 'logged' : `${FLOW_LABELS[day.flow].toLowerCase()} flow`,
    day.isPredictedPeriod && 'predicted period',
    day.isPossibleStart && 'period could start',
    day.isFertile && 'fertile estimate, not for contraception',
    day.isAnomaly && 'marked unusual',
  ];
  return parts.filter(Boolean).join(', ');
}

export const DayCell = memo(function DayCell(day: CalendarDay): ReactElement {
  const { date, isToday, rating, flow, isAnomaly } = day;
  const { formatDate } = useDateFormatter();
  const entryMark = getEntryMark(day);

  return (
    <Touchable
      label={describeCell(day, formatDate(date, 'long'))}
      onPress={() => router.push(`/log/${date}`)}
      style={styles.target}
    >
      <View
        style={[
          styles.cell,
          day.isPredictedPeriod && dayMarkStyles.predicted,
          day.isPossibleStart && dayMarkStyles.possibleStart,
          day.isFertile && dayMarkStyles.fertile,
        ]}
      >
        {/* On Android, a flattened view that gains a background loses its border radius. */}
        <View collapsable={false} style={[styles.number, isToday && styles.today]}>
          <AppText
            variant="bodyStrong"
            color={isToday ? 'page' : 'text'}
            maxFontSizeMultiplier={maxTextScales.graphic}
          >
            {Number(date.slice(8))}
          </AppText>
        </View>
        <View collapsable={false} style={[styles.rating, rating === 'S' && styles.topRating]}>
          {rating && (
            <AppText
              variant="tinyStrong"
              color={RATING_COLORS[rating]}
              maxFontSizeMultiplier={maxTextScales.graphic}
            >
              {rating}
            </AppText>
          )}
        </View>
        <View style={styles.marks}>
          {entryMark && (
            <View style={entryMark === 'flow' ? getFlowDotStyle(flow) : dayMarkStyles[entryMark]} />
          )}
          {isAnomaly && <View style={dayMarkStyles.anomaly} />}
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  target: { padding: 1.5 },
  cell: {
    alignItems: 'center',
    paddingVertical: 3,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  number: { minWidth: 27, alignItems: 'center', borderRadius: radii.pill },
  today: { backgroundColor: colors.text },
  rating: {
    width: 20,
    height: 17,
    marginTop: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 6,
  },
  topRating: { backgroundColor: colors.accent },
  marks: { height: 12, marginTop: 1, flexDirection: 'row', alignItems: 'center', gap: 4 },
});
