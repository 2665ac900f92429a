import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Inline, Stack, Wrap } from './layout';
import { Hint, Text } from './text';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
  /** Beside the label. */
  action?: ReactNode;
}

/** A question, its control, and its error. */
export function Labelled({
  label,
  hint,
  error,
  action,
  children,
}: LabelProps & { children: ReactNode }): ReactNode {
  const name = <Text variant="strong">{label}</Text>;
  return (
    <Stack>
      {action ? (
        <Wrap spread>
          {name}
          {action}
        </Wrap>
      ) : (
        name
      )}
      {!!hint && <Hint>{hint}</Hint>}
      {children}
      {!!error && (
        <Inline>
          <Icon name="alert" color="caution" size={18} />
          <Text variant="smallStrong" color="caution">
            {error}
          </Text>
        </Inline>
      )}
    </Stack>
  );
}
