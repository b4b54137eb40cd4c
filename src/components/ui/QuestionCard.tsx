import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useThunkRunner } from '@/hooks/use-thunk-runner';
import type { AppThunk } from '@/store/types';
import { space } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';
import { InfoCard } from './InfoCard';
import { SaveErrorNotice } from './SaveErrorNotice';

type Answer = { label: string } & ({ thunk: AppThunk } | { onPress: () => void });

interface QuestionCardProps {
  icon: IconName;
  title: string;
  details: string;
  /** Whether the first answer is the suggested one. */
  hasSuggestion?: boolean;
  answers: Answer[];
}

export function QuestionCard({
  answers,
  hasSuggestion = true,
  ...cardProps
}: QuestionCardProps): ReactElement {
  const { runThunk, error } = useThunkRunner();

  return (
    <InfoCard isTinted {...cardProps}>
      <View style={styles.answers}>
        {answers.map((answer, index) => (
          <View key={answer.label} style={styles.answer}>
            <Button
              label={answer.label}
              variant={hasSuggestion && index === 0 ? 'primary' : 'secondary'}
              isCompact
              onPress={'thunk' in answer ? () => runThunk(answer.thunk) : answer.onPress}
            />
          </View>
        ))}
      </View>
      <SaveErrorNotice error={error} />
    </InfoCard>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: 'row', flexWrap: 'wrap', gap: space.inline },
  answer: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
