import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Choice, ChoiceGroup } from '@/components/ui/Choice';
import { InfoCard } from '@/components/ui/InfoCard';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { isBreathingAction, PHASE_SEEDS, type DailyAction } from '@/domain/actions';
import type { Phase } from '@/domain/models';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setActionStatus } from '@/store/actions';
import { colors, radii, space } from '@/theme';

import { CATEGORY_APPEARANCES } from './action-categories';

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

export function ActionCard({
  action: { template, status },
  phase,
}: {
  action: DailyAction;
  phase: Phase;
}): ReactElement {
  const { runThunk, error } = useThunkRunner();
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
      <ChoiceGroup>
        <Choice
          role="checkbox"
          color="positive"
          text={isDone ? 'Done' : 'Mark done'}
          label={`Done: ${template.title}`}
          isChecked={isDone}
          onPress={() => runThunk(setActionStatus(template.id, isDone ? null : 'done'))}
        />
        {!isDone && (
          <Choice
            text="Dismiss"
            label={`Dismiss: ${template.title}`}
            onPress={() => runThunk(setActionStatus(template.id, 'dismissed'))}
          />
        )}
      </ChoiceGroup>
      <SaveErrorNotice error={error} />
    </InfoCard>
  );
}

const styles = StyleSheet.create({
  seeds: {
    gap: 2,
    padding: space.gap,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
});
