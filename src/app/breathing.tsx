import { useState, type ReactElement } from 'react';

import { BreathingFinish } from '@/components/breathing/BreathingFinish';
import { BreathingGuide } from '@/components/breathing/BreathingGuide';
import { BreathingSetup } from '@/components/breathing/BreathingSetup';
import { useServices } from '@/hooks/use-services';

interface Session {
  startedAtMs: number;
  cycleCount: number;
  isComplete: boolean;
}

export default function BreathingScreen(): ReactElement {
  const { clock } = useServices();
  const [session, setSession] = useState<Session | null>(null);

  if (!session) {
    return (
      <BreathingSetup
        onStart={(cycleCount) =>
          setSession({ startedAtMs: clock.getTimeMs(), cycleCount, isComplete: false })
        }
      />
    );
  }
  if (session.isComplete) {
    return <BreathingFinish startedAtMs={session.startedAtMs} cycleCount={session.cycleCount} />;
  }
  return (
    <BreathingGuide
      cycleCount={session.cycleCount}
      onComplete={() => setSession({ ...session, isComplete: true })}
      onCancel={() => setSession(null)}
    />
  );
}
