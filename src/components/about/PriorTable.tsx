import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIMENSION_LABELS, PHASE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { RuledList } from '@/components/ui/RuledList';
import { DIMENSIONS, PHASES } from '@/domain/models';
import { PHASE_PRIORS } from '@/domain/scores';
import { useIsNarrow } from '@/hooks/use-is-narrow';
import { space } from '@/theme';

const VALUE_NAMES = [...DIMENSIONS, 'energy'] as const;
const VALUE_LABELS = { ...DIMENSION_LABELS, energy: 'Energy' };

export function PriorTable(): ReactElement {
  const isNarrow = useIsNarrow();

  return (
    <RuledList>
      {PHASES.map((phase) => (
        <View key={phase} accessible style={styles.phase}>
          <AppText variant="bodyStrong" color={phase}>
            {PHASE_LABELS[phase]}
          </AppText>
          <View style={styles.values}>
            {VALUE_NAMES.map((name) => (
              <View key={name} style={[styles.value, { width: isNarrow ? '100%' : '46%' }]}>
                <AppText variant="small" color="muted">
                  {VALUE_LABELS[name]}
                </AppText>
                <AppText variant="smallStrong">{PHASE_PRIORS[phase][name]}</AppText>
              </View>
            ))}
          </View>
        </View>
      ))}
    </RuledList>
  );
}

const styles = StyleSheet.create({
  phase: { gap: space.tight, paddingVertical: space.gap },
  values: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 2 },
  value: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.tight,
  },
});
