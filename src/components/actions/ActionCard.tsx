import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { InfoCard } from '@/components/ui/InfoCard';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { TextButton } from '@/components/ui/TextButton';
import { isBreathingAction, PHASE_SEEDS, type DailyAction } from '@/domain/actions';
import type { Phase } from '@/domain/models';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setActionStatus } from '@/store/actions';
import { colors, radii, space } from '@/theme';

import { CATEGORY_APPEARANCES } from './action-categories';
import { DoneCheckbox } from './DoneCheckbox';

function SeedNote({ phase }: { phase: Phase }): ReactElement {
  return (
    <View style={styles.seeds}>
      <AppText variant="smallStrong">
        {`${PHASE_LABELS[phase]} phase seeds: ${PHASE_SEEDS[phase].join(' and ')}`}
      </AppText>
      <AppText variant="small" color="muted">
        Rotating seeds is a simple way to vary what you eat, and it isn't shown to affect hormones.
        Skip any seed or food that you are allergic to.
      </AppText>
    </View>
  );
}

export function ActionCard({ action, phase }: { action: DailyAction; phase: Phase }): ReactElement {
  const { runThunk, error } = useThunkRunner();
  const { template, status } = action;
  const isDone = status === 'done';

  return (
    <InfoCard icon={CATEGORY_APPEARANCES[template.category].icon} title={template.title}>
      <AppText color="muted">{template.body}</AppText>
      {template.category === 'nutrition' && <SeedNote phase={phase} />}
      {isBreathingAction(template) && (
        <Button
          label="Start 4-7-8 breathing"
          variant="calm"
          isCompact
          onPress={() => router.push('/breathing')}
        />
      )}
      <View style={styles.controls}>
        <DoneCheckbox action={action} runThunk={runThunk} style={styles.checkbox}>
          <AppText variant="bodyStrong">{isDone ? 'Done' : 'Mark done'}</AppText>
        </DoneCheckbox>
        {!isDone && (
          <TextButton
            title="Dismiss"
            label={`Dismiss: ${template.title}`}
            onPress={() => runThunk(setActionStatus(template.id, 'dismissed'))}
          />
        )}
      </View>
      <SaveErrorNotice error={error} />
    </InfoCard>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginBottom: -space.inline,
  },
  checkbox: { flexDirection: 'row', alignItems: 'center', gap: space.inline },
  seeds: {
    gap: 2,
    padding: space.gap,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
