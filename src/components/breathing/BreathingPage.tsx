import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CloseButton } from '@/components/ui/CloseButton';
import { PageHeading } from '@/components/ui/PageHeading';
import { StackPage } from '@/components/ui/StackPage';
import { space } from '@/theme';

interface BreathingPageProps {
  title: string;
  footer: ReactNode;
  children: ReactNode;
}

export function BreathingPage({ title, footer, children }: BreathingPageProps): ReactElement {
  return (
    <StackPage footer={footer}>
      <PageHeading overline="4-7-8 breathing" title={title} accessory={<CloseButton />} />
      <View style={styles.stage}>{children}</View>
    </StackPage>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.section },
});
