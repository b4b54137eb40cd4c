import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import { formatCount } from '@/components/format-values';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { useGoBack } from '@/hooks/use-go-back';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { saveCompletedSession, selectWeekSessionCount } from '@/store/breathing';

import { BreathingCircle } from './BreathingCircle';
import { BreathingPage } from './BreathingPage';

interface BreathingFinishProps {
  startedAtMs: number;
  cycleCount: number;
}

/** Saves the completed session when it appears. */
export function BreathingFinish({ startedAtMs, cycleCount }: BreathingFinishProps): ReactElement {
  const weekSessionCount = useAppSelector(selectWeekSessionCount);
  const { runThunk, error } = useThunkRunner();
  const [isSaved, setIsSaved] = useState(false);
  const goBack = useGoBack();
  const saveSession = (): void =>
    runThunk(saveCompletedSession(startedAtMs, cycleCount), () => setIsSaved(true));

  const finishSession = useEffectEvent(() => {
    void notificationAsync(NotificationFeedbackType.Success);
    AccessibilityInfo.announceForAccessibility('Session complete');
    saveSession();
  });
  useEffect(() => finishSession(), []);

  const footer = (
    <>
      <SaveErrorNotice error={error} message="We couldn't save this session." />
      {error !== null && <Button label="Try again" variant="secondary" onPress={saveSession} />}
      <Button label="Done" variant="calm" onPress={goBack} />
    </>
  );
  return (
    <BreathingPage title="Session complete" footer={footer}>
      <BreathingCircle position={null}>
        <Icon name="checkmark" color="calm" size={64} />
      </BreathingCircle>
      <AppText variant="section" align="center">
        {isSaved
          ? `${formatCount(weekSessionCount, 'session')} this week`
          : formatCount(cycleCount, 'cycle')}
      </AppText>
    </BreathingPage>
  );
}
