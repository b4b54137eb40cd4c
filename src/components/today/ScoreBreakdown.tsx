import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatSigned } from '@/components/format-values';
import { PHASE_LABELS } from '@/components/labels';
import { ListRow } from '@/components/ui/ListRow';
import { RuledList } from '@/components/ui/RuledList';
import type { ScoredDay } from '@/domain/forecast';
import type { Rating } from '@/domain/models';
import { getOverallScore, PHASE_PRIORS, RATING_THRESHOLDS } from '@/domain/scores';

const { S, A, B } = RATING_THRESHOLDS;
const RATING_BANDS: Record<Rating, string> = {
  S: `${S} or more is an S`,
  A: `${A} to ${S - 1} is an A`,
  B: `${B} to ${A - 1} is a B`,
  C: `Under ${B} is a C`,
};

function describeHrvPoints(points: number): string {
  if (points === 0) return 'HRV close to your usual';
  return points > 0 ? 'HRV above your usual' : 'HRV below your usual';
}

export function ScoreBreakdown({
  day: { position, score, log },
}: {
  day: ScoredDay;
}): ReactElement {
  const { hrv, sleep, loggedEnergy } = score.adjustments;
  const prior = getOverallScore(PHASE_PRIORS[position.phase]);
  const hrvPoints = Math.round(hrv ?? 0);
  const total = Math.round(score.overall);
  const clampedPoints = total - (prior + hrvPoints + (sleep ?? 0));

  return (
    <RuledList>
      <ListRow
        label={`${PHASE_LABELS[position.phase]} phase starts you at`}
        value={String(prior)}
      />
      {hrv !== null && (
        <ListRow label={describeHrvPoints(hrvPoints)} value={formatSigned(hrvPoints)} />
      )}
      {sleep !== null && (
        <ListRow
          label={sleep < 0 ? 'Under 6 hours of sleep' : '6 hours of sleep or more'}
          value={formatSigned(sleep)}
        />
      )}
      {clampedPoints !== 0 && (
        <ListRow label="No strength goes above 100" value={formatSigned(clampedPoints)} />
      )}
      <ListRow
        label="Average of your strengths"
        detail={RATING_BANDS[score.rating]}
        value={String(total)}
      />
      {loggedEnergy !== null && (
        <ListRow
          label={`You logged energy ${log?.energy} of 5`}
          detail={`Changes only your energy score, now ${score.energy}`}
          value={formatSigned(loggedEnergy, Number.isInteger(loggedEnergy) ? 0 : 1)}
        />
      )}
      <ListRow
        label="How scores work"
        detail="An estimate to plan with. How you feel comes first."
        onPress={() => router.push('/scores')}
      />
    </RuledList>
  );
}
