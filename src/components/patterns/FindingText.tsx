import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import type { Finding, Repetition } from '@/domain/patterns';
import { space } from '@/theme';

import { describeMissingPattern, describeRepetition } from './pattern-text';

interface FindingTextProps<Pattern> {
  finding: Finding<Pattern>;
  describePattern: (pattern: Pattern) => string;
}

/** A pattern's sentence and evidence, or why there is no pattern. */
export function FindingText<Pattern extends Repetition>({
  finding,
  describePattern,
}: FindingTextProps<Pattern>): ReactElement {
  if (finding.status !== 'established') {
    return <AppText color="muted">{describeMissingPattern(finding)}</AppText>;
  }
  return (
    <View accessible style={styles.finding}>
      <AppText>{describePattern(finding.pattern)}</AppText>
      <Pill text={describeRepetition(finding.pattern)} color="accent" icon="repeat" />
    </View>
  );
}

const styles = StyleSheet.create({
  finding: { gap: space.inline },
});
