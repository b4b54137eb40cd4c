import { useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';

import { PauseSheet } from './PauseSheet';

export function PauseButton(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="Pause predictions" variant="plain" isCompact onPress={() => setIsOpen(true)} />
      {isOpen && <PauseSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
