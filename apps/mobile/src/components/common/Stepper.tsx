import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from './RoundButton';
import { Txt } from './Txt';

interface Props {
  /** What is being counted, for the buttons' labels. */
  subject: string;
  value: number;
  max: number;
  onChange(value: number): void;
}

/** A quantity. Going below one removes the thing. */
export function Stepper({ subject, value, max, onChange }: Props): ReactNode {
  const last = value === 1;
  return (
    <View className="flex-row items-center rounded-full bg-neutral-tint">
      <RoundButton
        glyph={last ? 'delete-outline' : 'remove'}
        label={`${last ? 'Убрать' : 'Меньше'}: ${subject}`}
        onPress={() => onChange(value - 1)}
      />
      <Txt kind="strong" aria-live="polite" className="min-w-5 text-center">
        {value}
      </Txt>
      <RoundButton
        glyph="add"
        label={`Больше: ${subject}`}
        disabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
