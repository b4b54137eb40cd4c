import { useState, type ReactElement } from 'react';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { BREATHING_CYCLE_COUNTS, getSessionDurationMs } from '@/domain/breathing';
import { maxTextScales } from '@/theme';

import { BreathingCircle } from './BreathingCircle';
import { BreathingPage } from './BreathingPage';

function describeDuration(cycleCount: number): string {
  const seconds = getSessionDurationMs(cycleCount) / 1000;
  return `${Math.floor(seconds / 60)} min ${seconds % 60} s`;
}

export function BreathingSetup({
  onStart,
}: {
  onStart: (cycleCount: number) => void;
}): ReactElement {
  const [cycleCount, setCycleCount] = useState<number>(BREATHING_CYCLE_COUNTS[0]);

  const footer = (
    <>
      <ChoiceGroup role="radiogroup" aria-label="Session length">
        {BREATHING_CYCLE_COUNTS.map((count) => (
          <Choice
            key={count}
            role="radio"
            shape="tile"
            color="calm"
            text={formatCount(count, 'cycle')}
            isChecked={count === cycleCount}
            onPress={() => setCycleCount(count)}
          />
        ))}
      </ChoiceGroup>
      <Button label="Start" variant="calm" onPress={() => onStart(cycleCount)} />
    </>
  );
  return (
    <BreathingPage title="Slow down" footer={footer}>
      <BreathingCircle position={null}>
        <AppText variant="section" maxFontSizeMultiplier={maxTextScales.graphic}>
          {describeDuration(cycleCount)}
        </AppText>
      </BreathingCircle>
      <AppText color="muted" align="center">
        Breathe in through your nose for 4, hold for 7, and out through your mouth for 8. Sit
        comfortably, and stop if you feel light-headed.
      </AppText>
    </BreathingPage>
  );
}
