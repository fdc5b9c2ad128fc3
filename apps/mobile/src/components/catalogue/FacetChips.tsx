import { useState, type ReactNode } from 'react';
import { Chip, ChipWrap, Section } from '../common';

const SHOWN_AT_FIRST = 6;

interface Props<Value> {
  title: string;
  options: { value: Value; title?: string; count: number }[];
  chosen: Value[] | undefined;
  onChange(chosen: Value[]): void;
}

/** One filter's values, each with the number of goods that it would give. */
export function FacetChips<Value extends string>({ title, options, chosen = [], onChange }: Props<Value>): ReactNode {
  const [unfolded, setUnfolded] = useState(false);
  const useful = options.filter(({ value, count }) => count > 0 || chosen.includes(value));
  const shown = useful.filter(({ value }, index) => unfolded || index < SHOWN_AT_FIRST || chosen.includes(value));
  if (useful.length === 0) return null;
  return (
    <Section title={title} onLink={shown.length < useful.length ? () => setUnfolded(true) : undefined}>
      <ChipWrap>
        {shown.map(({ value, title: name = value, count }) => {
          const on = chosen.includes(value);
          return (
            <Chip
              key={value}
              role="checkbox"
              title={`${name} (${count})`}
              chosen={on}
              onPress={() => onChange(on ? chosen.filter((other) => other !== value) : [...chosen, value])}
            />
          );
        })}
      </ChipWrap>
    </Section>
  );
}
