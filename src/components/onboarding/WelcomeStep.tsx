import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DisclaimerCards } from '@/components/about/DisclaimerCards';
import { CycleRing } from '@/components/charts/CycleRing';
import { AppText } from '@/components/ui/AppText';
import { InfoCard } from '@/components/ui/InfoCard';
import { listPhaseSegments } from '@/domain/phases';
import { maxTextScales, space } from '@/theme';

const EXAMPLE_SEGMENTS = listPhaseSegments({ cycleLength: 28, periodLength: 5 }, 28);

export function WelcomeStep(): ReactElement {
  return (
    <>
      <View style={styles.hero}>
        <View aria-hidden style={styles.ring}>
          <CycleRing segments={EXAMPLE_SEGMENTS} cycleDay={14} size={176} />
        </View>
        <AppText variant="overline" color="muted">
          Tidemark
        </AppText>
        <AppText
          variant="title"
          role="heading"
          align="center"
          maxFontSizeMultiplier={maxTextScales.heading}
          style={styles.title}
        >
          Plan your work around your cycle
        </AppText>
      </View>
      <InfoCard
        icon="lock-closed"
        title="Stays on your phone"
        details="No account, no uploads, nothing sold."
      />
      <DisclaimerCards />
    </>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.inline,
    marginBottom: space.inline,
  },
  title: { maxWidth: 270 },
  ring: { marginVertical: space.inline },
});
