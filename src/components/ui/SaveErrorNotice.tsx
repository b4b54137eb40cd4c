import type { ReactElement } from 'react';

import { UnreadableKeyError } from '@/db/errors';

import { Notice } from './Notice';

interface SaveErrorNoticeProps {
  /** Nothing renders while it is null. */
  error: unknown;
  message?: string;
}

export function SaveErrorNotice({
  error,
  message = "We couldn't save that change, so try again.",
}: SaveErrorNoticeProps): ReactElement | null {
  if (error === null) return null;
  const advice =
    error instanceof UnreadableKeyError
      ? "Some of your data can't be read. Today shows how to fix it."
      : "If it keeps happening, check that your phone's storage isn't full.";
  return <Notice tone="error" text={`${message} ${advice}`} />;
}
