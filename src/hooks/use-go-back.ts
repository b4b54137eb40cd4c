import { router, useNavigation } from 'expo-router';

import { selectLaunchStatus } from '@/store/selectors';

import { useAppSelector } from './use-store';

/** Returns to the previous screen, or to the first screen when a link opened this one. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  const status = useAppSelector(selectLaunchStatus);

  return () => {
    // A screen still receives taps while it slides out.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else if (status === 'ready') router.replace('/');
    else router.replace(status === 'onboarding' ? '/onboarding' : '/recovery');
  };
}
