import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { Glyph, Tap } from '../common';

const MARKS = [1, 2, 3, 4, 5];

function Star({ lit, size }: { lit: boolean; size: number }): ReactNode {
  return <Glyph name={lit ? 'star' : 'star-border'} size={size} color={lit ? palette.art.orange : palette.outline} />;
}

export function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <View accessible role="img" aria-label={`Оценка ${rating} из 5`} className="flex-row">
      {MARKS.map((mark) => (
        <Star key={mark} lit={mark <= rating} size={18} />
      ))}
    </View>
  );
}

export function StarPicker({ rating, onChange }: { rating: number; onChange(rating: number): void }): ReactNode {
  return (
    <View role="radiogroup" aria-label="Оценка" className="flex-row justify-center gap-1">
      {MARKS.map((mark) => (
        <Tap
          key={mark}
          role="radio"
          aria-checked={mark === rating}
          aria-label={`${mark} из 5`}
          onPress={() => onChange(mark)}
        >
          <Star lit={mark <= rating} size={48} />
        </Tap>
      ))}
    </View>
  );
}
