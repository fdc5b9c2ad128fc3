import { SIZE_ATTRIBUTE, type Child, type Variant } from '@lukoshko/core';
import type { ReactNode } from 'react';
import { axesOf, hasSizeFor, valueOf } from '@/utils/configurator';
import { Chip, ChipWrap, Section } from '../common';

interface Props {
  variants: Variant[];
  current: Variant;
  child: Child | undefined;
  onChoose(variantId: string): void;
}

export function Configurator({ variants, current, child, onChoose }: Props): ReactNode {
  const worn =
    child?.clothingSize && hasSizeFor(variants, child.clothingSize)
      ? `${child.name} носит ${child.clothingSize}`
      : undefined;
  return axesOf(variants, current).map(({ name, options }) => (
    <Section key={name} title={name} link={name === SIZE_ATTRIBUTE ? worn : undefined}>
      <ChipWrap>
        {options.map(({ value, variant }) => (
          <Chip
            key={value}
            title={value}
            chosen={value === valueOf(current, name)}
            disabled={!variant}
            onPress={() => variant && onChoose(variant.id)}
          />
        ))}
      </ChipWrap>
    </Section>
  ));
}
