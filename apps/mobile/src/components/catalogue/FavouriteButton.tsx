import type { ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { useFavourite } from '@/hooks/favourites';
import { Glyph, Tap } from '../common';

export function FavouriteButton({ id, title, small }: { id: string; title: string; small?: boolean }): ReactNode {
  const { favourite, toggle } = useFavourite(id);
  return (
    <Tap
      role="checkbox"
      aria-checked={favourite}
      aria-label={`В избранном: ${title}`}
      className="items-center justify-center"
      onPress={toggle}
    >
      <View className={`items-center justify-center rounded-full bg-white ${small ? 'h-8 w-8' : 'h-11 w-11'}`}>
        <Glyph
          name={favourite ? 'favorite' : 'favorite-border'}
          size={small ? 20 : 22}
          color={favourite ? palette.error.fill : undefined}
        />
      </View>
    </Tap>
  );
}
