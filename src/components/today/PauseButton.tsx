import { useState, type ReactElement } from 'react';

import { PauseSheet } from '@/components/settings/PauseSheet';
import { Button } from '@/components/ui/Button';

export function PauseButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="Pause predictions" variant="plain" isCompact onPress={() => setIsOpen(true)} />
      {isOpen && <PauseSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
