import type { ReactElement } from 'react';

import { useGoBack } from '@/hooks/use-go-back';

import { RoundButton } from './RoundButton';

/** Leaves the current screen. */
export function CloseButton(): ReactElement {
  return <RoundButton label="Close" icon="close" onPress={useGoBack()} />;
}
