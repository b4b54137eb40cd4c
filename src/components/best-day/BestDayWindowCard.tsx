import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONFIDENCE_LABELS, DIMENSION_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { InfoCard } from '@/components/ui/InfoCard';
import { Pill } from '@/components/ui/Pill';
import type { BestDayWindow } from '@/domain/best-day';
import type { Dimension } from '@/domain/models';
import { useDateFormatter } from '@/hooks/use-date-formatter';
import { space } from '@/theme';

import { describeMargin, describeReason } from './best-day-text';

const APPEARANCES = {
  first: { overline: 'Best estimate', icon: 'sparkles', isTinted: true },
  alternative: { overline: 'Also good', icon: 'sparkles-outline' },
  personal: { overline: 'From your logs', icon: 'repeat' },
} as const;

interface BestDayWindowCardProps {
  dayWindow: BestDayWindow;
  dimension: Dimension;
  isFirst: boolean;
}

export function BestDayWindowCard(props: BestDayWindowCardProps): ReactElement {
  const { dayWindow, dimension, isFirst } = props;
  const { startDate, endDate, bestDate, score, marginDays, confidence, reason } = dayWindow;
  const { formatDate, formatRange } = useDateFormatter();
  const rank = isFirst ? 'first' : 'alternative';
  const bestDateText = startDate === endDate ? '' : ` on ${formatDate(bestDate, 'weekday')}`;
  const marginText = describeMargin(marginDays);

  return (
    <InfoCard
      {...APPEARANCES[reason.kind === 'estimate' ? rank : 'personal']}
      title={formatRange(dayWindow, 'short')}
      details={`${DIMENSION_LABELS[dimension]} estimate ${score}${bestDateText}`}
    >
      <AppText variant="small">{describeReason(reason, dimension)}</AppText>
      <View style={styles.confidence}>
        <Pill
          text={`${CONFIDENCE_LABELS[confidence]} in timing`}
          color={confidence === 'high' ? 'positive' : 'muted'}
        />
        {marginText && (
          <AppText variant="small" color="muted" style={styles.margin}>
            {marginText}
          </AppText>
        )}
      </View>
    </InfoCard>
  );
}

const styles = StyleSheet.create({
  confidence: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.inline },
  margin: { flexShrink: 1 },
});
