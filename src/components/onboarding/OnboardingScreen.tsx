import { zodResolver } from '@hookform/resolvers/zod';
import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { BackHandler, StyleSheet, View } from 'react-native';

import { ImportRow } from '@/components/data/ImportRow';
import { HealthAccessNotice } from '@/components/health/HealthAccessNotice';
import { HEALTH_STORE_LABELS } from '@/components/labels';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PageHeading } from '@/components/ui/PageHeading';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { RoundButton } from '@/components/ui/RoundButton';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { StackPage } from '@/components/ui/StackPage';
import { CYCLE_DEFAULTS } from '@/domain/defaults';
import { useServices } from '@/hooks/use-services';
import { useAppSelector } from '@/hooks/use-store';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { completeOnboarding, type OnboardingAnswers } from '@/store/onboarding';
import { selectCurrentDate } from '@/store/selectors';
import { space } from '@/theme';

import { CycleStep } from './CycleStep';
import { HealthStep } from './HealthStep';
import { createOnboardingSchema, type OnboardingValues } from './onboarding-form';
import { WelcomeStep } from './WelcomeStep';

const STEPS = ['welcome', 'cycle', 'health'] as const;

export function OnboardingScreen(): ReactElement {
  const currentDate = useAppSelector(selectCurrentDate);
  const storeName = HEALTH_STORE_LABELS[useServices().healthStore.name];
  const { runThunk, isPending, error } = useThunkRunner();
  const [stepIndex, setStepIndex] = useState(0);
  const step = STEPS[stepIndex] ?? 'welcome';
  const { control, handleSubmit } = useForm<OnboardingValues, unknown, OnboardingAnswers>({
    defaultValues: { ...CYCLE_DEFAULTS, lastPeriodStart: null },
    resolver: zodResolver(createOnboardingSchema(currentDate)),
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (stepIndex > 0) setStepIndex(stepIndex - 1);
        return stepIndex > 0;
      });
      return () => subscription.remove();
    }, [stepIndex]),
  );

  const goForward = (): void => setStepIndex(stepIndex + 1);
  const finishOnboarding = (shouldConnectHealth: boolean): void =>
    void handleSubmit((answers) => runThunk(completeOnboarding(answers, shouldConnectHealth)))();
  const backButton = (
    <RoundButton label="Back" icon="arrow-back" onPress={() => setStepIndex(stepIndex - 1)} />
  );

  const footers = {
    welcome: <Button label="I understand" onPress={goForward} />,
    cycle: <Button label="Continue" onPress={() => void handleSubmit(goForward)()} />,
    health: (
      <>
        <HealthAccessNotice />
        <SaveErrorNotice
          error={error}
          message="We couldn't save your answers. They are still here, so try again."
        />
        <Button
          label={`Connect ${storeName}`}
          isBusy={isPending}
          onPress={() => finishOnboarding(true)}
        />
        <Button label="Skip" variant="plain" isCompact onPress={() => finishOnboarding(false)} />
      </>
    ),
  };

  return (
    <StackPage key={step} footer={footers[step]}>
      <View style={styles.progress}>
        <ProgressBar
          label={`Step ${stepIndex + 1} of ${STEPS.length}`}
          value={stepIndex + 1}
          max={STEPS.length}
          isSegmented
        />
      </View>
      {step === 'welcome' && <WelcomeStep />}
      {step === 'cycle' && (
        <>
          <PageHeading
            overline="Best guesses are fine"
            title="About your cycle"
            accessory={backButton}
          />
          <CycleStep control={control} currentDate={currentDate} />
          <Card isList>
            <ImportRow label="Restore a backup" detail="If you used Tidemark on another phone" />
          </Card>
        </>
      )}
      {step === 'health' && (
        <>
          <PageHeading overline="Optional" title="Add your watch" accessory={backButton} />
          <HealthStep />
        </>
      )}
    </StackPage>
  );
}

const styles = StyleSheet.create({
  progress: { marginBottom: space.gap },
});
