import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount, MISSING_VALUE } from '@/components/format-values';
import { PHASE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { PHASES } from '@/domain/models';
import type { MetricSummary } from '@/domain/patterns';
import { colors, maxTextScales, radii, space } from '@/theme';

const TEXT_LIMIT = { maxFontSizeMultiplier: maxTextScales.graphic };

interface PhaseBarsProps {
  title: string;
  averages: MetricSummary['phases'];
  /** The value that fills a bar. */
  maxValue: number;
  formatValue: (value: number) => string;
}

/** The mean of each phase, with the number of days behind it. */
export function PhaseBars({
  title,
  averages,
  maxValue,
  formatValue,
}: PhaseBarsProps): ReactElement {
  const rows = PHASES.map((phase) => {
    const { mean, dayCount } = averages[phase];
    return {
      phase,
      fraction: mean ? mean / maxValue : 0,
      valueText: mean === null ? null : formatValue(mean),
      countText: formatCount(dayCount, 'day'),
    };
  });
  const summary = rows
    .map(
      ({ phase, valueText, countText }) =>
        `${PHASE_LABELS[phase]} ${valueText ? `${valueText} over ${countText}` : 'no days yet'}`,
    )
    .join(', ');

  return (
    <View accessible role="img" aria-label={`${title} by phase: ${summary}`} style={styles.rows}>
      {rows.map(({ phase, fraction, valueText, countText }) => (
        <View key={phase} style={styles.row}>
          <AppText variant="small" color="muted" style={styles.phase} {...TEXT_LIMIT}>
            {PHASE_LABELS[phase]}
          </AppText>
          <View style={styles.track}>
            <View
              style={[styles.bar, { width: `${fraction * 100}%`, backgroundColor: colors[phase] }]}
            />
          </View>
          <AppText variant="smallStrong" align="right" style={styles.number} {...TEXT_LIMIT}>
            {valueText ?? MISSING_VALUE}
          </AppText>
          <AppText variant="tiny" color="muted" align="right" style={styles.number} {...TEXT_LIMIT}>
            {countText}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.inline },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.tight },
  phase: { minWidth: 72 },
  track: { flex: 1, height: 8, borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: '100%', borderRadius: radii.pill },
  number: { minWidth: 48, paddingLeft: space.tight },
});
