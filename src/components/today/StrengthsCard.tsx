import { useState, type ReactElement } from 'react';

import { RadarChart } from '@/components/charts/RadarChart';
import { Card } from '@/components/ui/Card';
import { TextButton } from '@/components/ui/TextButton';
import { isScoredDay } from '@/domain/forecast';
import { useAppSelector } from '@/hooks/use-store';
import { selectToday } from '@/store/selectors';

import { ScoreBreakdown } from './ScoreBreakdown';

export function StrengthsCard(): ReactElement | null {
  const today = useAppSelector(selectToday);
  const [isExplaining, setIsExplaining] = useState(false);
  if (!isScoredDay(today)) return null;

  const question = `Why ${today.score.rating}?`;
  const toggle = (
    <TextButton
      title={isExplaining ? 'Show chart' : question}
      onPress={() => setIsExplaining(!isExplaining)}
    />
  );
  return (
    <Card title={isExplaining ? question : 'Your strengths today'} accessory={toggle}>
      {isExplaining ? <ScoreBreakdown day={today} /> : <RadarChart values={today.score} />}
    </Card>
  );
}
