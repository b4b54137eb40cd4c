import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/IconTile';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { Touchable } from '@/components/ui/Touchable';
import { isBreathingAction, type DailyAction } from '@/domain/actions';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { space } from '@/theme';

import { CATEGORY_APPEARANCES } from './action-categories';
import { DoneCheckbox } from './DoneCheckbox';

/** The short form of an action, for Today. */
export function ActionRow({ action }: { action: DailyAction }): ReactElement {
  const { runThunk, error } = useThunkRunner();
  const { template } = action;
  const category = CATEGORY_APPEARANCES[template.category];

  return (
    <>
      <Card style={styles.card}>
        <Touchable
          label={`${category.label}: ${template.title}`}
          onPress={() => router.push(isBreathingAction(template) ? '/breathing' : '/actions')}
          style={styles.summary}
        >
          <IconTile name={category.icon} />
          <View style={styles.texts}>
            <AppText variant="overline" color="muted">
              {category.label}
            </AppText>
            <AppText variant="bodyStrong">{template.title}</AppText>
          </View>
        </Touchable>
        <DoneCheckbox action={action} runThunk={runThunk} style={styles.checkbox} />
      </Card>
      <SaveErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 0, padding: 0 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.gap,
    paddingLeft: space.card,
  },
  texts: { flex: 1 },
  checkbox: { width: 54, alignItems: 'center', justifyContent: 'center' },
});
