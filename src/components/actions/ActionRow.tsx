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
import { setActionStatus } from '@/store/actions';
import { space } from '@/theme';

import { CATEGORY_APPEARANCES } from './action-categories';
import { DoneMark } from './DoneMark';

/** The short form of an action, for Today. */
export function ActionRow({ action: { template, status } }: { action: DailyAction }): ReactElement {
  const { runThunk, error } = useThunkRunner();
  const category = CATEGORY_APPEARANCES[template.category];
  const isDone = status === 'done';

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
        <Touchable
          role="checkbox"
          label={`Done: ${template.title}`}
          isChecked={isDone}
          onPress={() => runThunk(setActionStatus(template.id, isDone ? null : 'done'))}
          style={styles.checkbox}
        >
          <DoneMark isDone={isDone} />
        </Touchable>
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
