import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Pill } from '@/components/ui/Pill';
import { BREATHING_STEPS, getBreathingPosition, getSessionDurationMs } from '@/domain/breathing';
import { useSessionTimer } from '@/hooks/use-session-timer';
import { maxTextScales, space } from '@/theme';

import { BreathingCircle } from './BreathingCircle';
import { BreathingPage } from './BreathingPage';

const STEP_TEXTS = {
  inhale: { instruction: 'Breathe in', short: 'In' },
  hold: { instruction: 'Hold', short: 'Hold' },
  exhale: { instruction: 'Breathe out', short: 'Out' },
};

/** Keeps the screen on while it is mounted. */
function KeepAwake(): null {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

interface BreathingGuideProps {
  cycleCount: number;
  onComplete: () => void;
  onCancel: () => void;
}

export function BreathingGuide({
  cycleCount,
  onComplete,
  onCancel,
}: BreathingGuideProps): ReactElement {
  const { elapsedMs, isRunning, resumeTimer } = useSessionTimer();
  const durationMs = getSessionDurationMs(cycleCount);
  const position = getBreathingPosition(Math.min(elapsedMs, durationMs - 1));
  const { step } = position;

  const completeSession = useEffectEvent(onComplete);
  const isComplete = elapsedMs >= durationMs;
  useEffect(() => {
    if (isComplete) completeSession();
  }, [isComplete]);

  useEffect(() => {
    if (!isRunning) return;
    void impactAsync(ImpactFeedbackStyle.Medium);
    AccessibilityInfo.announceForAccessibility(
      `${STEP_TEXTS[step.name].instruction} for ${step.seconds}`,
    );
  }, [step, isRunning]);

  const footer = isRunning ? (
    <Button label="End session" variant="secondary" onPress={onCancel} />
  ) : (
    <Button label="Resume" variant="calm" onPress={resumeTimer} />
  );
  return (
    <BreathingPage title={`Cycle ${position.cycleNumber} of ${cycleCount}`} footer={footer}>
      {isRunning && <KeepAwake />}
      <BreathingCircle hasStarted position={isRunning ? position : null}>
        <AppText variant="section" maxFontSizeMultiplier={maxTextScales.graphic}>
          {isRunning ? STEP_TEXTS[step.name].instruction : 'Paused'}
        </AppText>
        <AppText variant="countdown" role="timer" maxFontSizeMultiplier={1}>
          {Math.ceil(position.stepRemainingMs / 1000)}
        </AppText>
      </BreathingCircle>
      <View aria-hidden style={styles.steps}>
        {BREATHING_STEPS.map(({ name, seconds }) => (
          <Pill
            key={name}
            text={`${STEP_TEXTS[name].short} ${seconds}`}
            color={name === step.name ? 'calm' : 'muted'}
          />
        ))}
      </View>
    </BreathingPage>
  );
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.inline },
});
