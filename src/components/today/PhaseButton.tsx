import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PHASE_LABELS } from '@/components/labels';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { PHASES, type Phase } from '@/domain/models';
import { space } from '@/theme';

const PHASE_DESCRIPTIONS: Record<Phase, string> = {
  menstrual:
    'The days of your period, which start a new cycle. Some people like a lighter schedule now, and others notice no difference.',
  follicular:
    'From the end of your period until just before ovulation. Many people say their energy builds through these days.',
  ovulatory:
    'The three days around ovulation, which Tidemark estimates at about two weeks before your next period.',
  luteal:
    'From ovulation until your next period. Temperature tends to run a little higher, and any premenstrual symptoms come towards the end.',
};

/** The phase's badge, which opens its explanation. */
export function PhaseButton({ phase }: { phase: Phase }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const title = `${PHASE_LABELS[phase]} phase`;

  return (
    <>
      <Touchable
        label={title}
        hint="Explains this phase"
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Pill text={PHASE_LABELS[phase]} color={phase} icon="information-circle-outline" />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <AppText>{PHASE_DESCRIPTIONS[phase]}</AppText>
          {PHASES.filter((other) => other !== phase).map((other) => (
            <View key={other} style={styles.otherPhase}>
              <Pill text={PHASE_LABELS[other]} color={other} />
              <AppText variant="small" color="muted">
                {PHASE_DESCRIPTIONS[other]}
              </AppText>
            </View>
          ))}
          <AppText variant="small" color="muted" style={styles.otherPhase}>
            Phases are estimated from your dates. They are not for contraception.
          </AppText>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', maxWidth: '100%', justifyContent: 'center' },
  otherPhase: { gap: 6, marginTop: space.tight },
});
