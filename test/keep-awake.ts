import { useKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';

jest.mock('expo-keep-awake');

/** The result returns whether a mounted component keeps the screen awake. */
export function trackKeepAwake() {
  const locks = new Set<symbol>();
  jest.mocked(useKeepAwake).mockImplementation(function useFakeKeepAwake() {
    useEffect(() => {
      const lock = Symbol();
      locks.add(lock);
      return () => void locks.delete(lock);
    }, []);
  });
  return () => locks.size > 0;
}
