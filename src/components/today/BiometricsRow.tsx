import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { HRV_EXPLANATION } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { useAppSelector } from '@/hooks/use-store';
import { selectIsHealthSyncEnabled, selectRegion, selectToday } from '@/store/selectors';
import { selectCalibrationDayCount, selectHasSamples } from '@/store/today-selectors';
import { space } from '@/theme';

import { describeHrv, describeSleep, describeTemperature } from './biometric-stats';
import { StatCard } from './StatCard';

const EXPLANATIONS = {
  HRV: `${HRV_EXPLANATION} Your usual comes from the last 28 days, once 7 of them have a reading.`,
  Sleep: 'Time asleep last night. Under 6 hours lowers the estimate by 10 points.',
  Temperature:
    'How far your wrist temperature was from your baseline overnight. It often runs a little higher in the second half of a cycle, and it does not change your rating.',
};

export function BiometricsRow(): ReactElement | null {
  const { biometrics, score } = useAppSelector(selectToday);
  const hasSamples = useAppSelector(selectHasSamples);
  const isSyncEnabled = useAppSelector(selectIsHealthSyncEnabled);
  const calibrationDayCount = useAppSelector(selectCalibrationDayCount);
  const { temperatureUnit } = useAppSelector(selectRegion);
  const [isExplaining, setIsExplaining] = useState(false);

  if (biometrics.hrvMs === null && biometrics.sleepTotalMin === null) {
    if (!score) return null;
    const missingDataText = isSyncEnabled
      ? "Today's watch data hasn't arrived yet."
      : 'Health sync is off. Turn it on in Settings.';
    return (
      <Card style={styles.phaseOnly}>
        <Pill text="Phase-only estimate" />
        <AppText variant="small" color="muted">
          {hasSamples ? missingDataText : 'No watch data is used.'}
        </AppText>
      </Card>
    );
  }

  const stats = [
    describeHrv(biometrics),
    describeSleep(biometrics),
    describeTemperature(biometrics, calibrationDayCount, temperatureUnit),
  ];
  return (
    <View style={styles.row}>
      {stats.map((stat) => (
        <StatCard key={stat.title} stat={stat} onPress={() => setIsExplaining(true)} />
      ))}
      {isExplaining && (
        <Sheet title="From your watch" onClose={() => setIsExplaining(false)}>
          {Object.entries(EXPLANATIONS).map(([title, text]) => (
            <View key={title}>
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText color="muted">{text}</AppText>
            </View>
          ))}
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inline },
  phaseOnly: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.inline,
    padding: space.gap,
  },
});
