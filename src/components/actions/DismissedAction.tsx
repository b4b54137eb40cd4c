import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { SaveErrorNotice } from '@/components/ui/SaveErrorNotice';
import { TextButton } from '@/components/ui/TextButton';
import type { ActionTemplate } from '@/domain/models';
import { useThunkRunner } from '@/hooks/use-thunk-runner';
import { setActionStatus } from '@/store/actions';
import { colors, radii, space } from '@/theme';

export function DismissedAction({ template }: { template: ActionTemplate }): ReactElement {
  const { runThunk, error } = useThunkRunner();

  return (
    <>
      <View style={styles.row}>
        <AppText variant="small" color="muted" style={styles.title}>
          {`Dismissed for a week: ${template.title}`}
        </AppText>
        <TextButton
          title="Undo"
          label={`Undo: ${template.title}`}
          onPress={() => runThunk(setActionStatus(template.id, null))}
        />
      </View>
      <SaveErrorNotice error={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.inline,
    paddingHorizontal: space.card,
    paddingVertical: space.tight,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.border,
  },
  title: { flex: 1 },
});
