import { router } from 'expo-router';

import { selectLaunchStatus } from '@/store/selectors';

import { useAppSelector } from './use-store';

/** Returns to the previous screen, or to the first screen when a link opened this one. */
export function useGoBack(): () => void {
  const status = useAppSelector(selectLaunchStatus);

  return () => {
    if (router.canGoBack()) router.back();
    else if (status === 'ready') router.replace('/');
    else router.replace(status === 'onboarding' ? '/onboarding' : '/recovery');
  };
}
