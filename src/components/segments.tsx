import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { idsOf } from '@/models/labels';

import { Chip, ChipGroup } from './chip';

const styles = StyleSheet.create({ segment: { flexGrow: 1, paddingHorizontal: 8 } });

/** Switches between views of the same thing. */
export function Segments<Id extends string>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: Record<Id, string>;
  value: Id;
  onChange(id: NoInfer<Id>): void;
}): ReactNode {
  return (
    <ChipGroup label={label} role="tablist">
      {idsOf(options).map((id) => (
        <Chip
          key={id}
          role="tab"
          text={options[id]}
          on={id === value}
          onPress={() => onChange(id)}
          style={styles.segment}
        />
      ))}
    </ChipGroup>
  );
}
