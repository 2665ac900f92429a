import type { ReactNode } from 'react';

import { adviceFor, type WarningSign } from '@/models/warning-signs';

import { Notice } from './notice';

/** What to do about these signs. Shows nothing, and so no all-clear, when there are none. */
export function AdviceNotice({
  signs,
  children,
}: {
  signs: readonly WarningSign[];
  children?: ReactNode;
}): ReactNode {
  const advice = adviceFor(signs);
  return (
    advice && (
      <Notice tone="danger" title={advice.title} text={advice.action} urgent>
        {children}
      </Notice>
    )
  );
}
