import { formatRating, type Tile } from '@lukoshko/core';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { palette } from '@/constants/theme';
import { useAddToCart, useUnitsInCart } from '@/hooks/cart';
import { Glyph, Picture, Tap, Txt } from '../common';
import { FavouriteButton } from './FavouriteButton';
import { Price } from './Price';

const open = ({ id }: Tile): void => router.push(`/product/${id}`);

/** So that «80 г» doesn't break across lines. */
const keepUnits = (title: string): string => title.replace(/(\d) (?=[а-я]{1,3}(\.|$))/g, '$1\u00a0');

/** Adds the product, or opens it when there is a size or a colour to choose. */
function AddButton({ tile }: { tile: Tile }): ReactNode {
  const { id: productId, soleVariantId: variantId, title, photo, price } = tile;
  const addToCart = useAddToCart();
  const units = useUnitsInCart(variantId);
  return (
    <Tap
      aria-label={`${variantId ? 'В корзину' : 'Выбрать вариант'}: ${title}`}
      className="absolute bottom-1 right-1 items-center justify-center"
      onPress={() =>
        variantId
          ? addToCart({ variantId, productId, title, photo, price, sku: '', attributes: {}, stock: [] })
          : open(tile)
      }
    >
      <View
        className={`h-8 w-8 items-center justify-center rounded-full ${units > 0 ? 'bg-primary-text' : 'bg-primary-fill'}`}
      >
        {units > 0 ? (
          <Txt kind="strong" maxFontSizeMultiplier={1} style={{ color: palette.white }}>
            {units}
          </Txt>
        ) : (
          <Glyph name="add" color={palette.primary.label} />
        )}
      </View>
    </Tap>
  );
}

export const ProductTile = memo(function ProductTile({ tile }: { tile: Tile }): ReactNode {
  return (
    <View className="grow overflow-hidden rounded-2xl border border-line bg-white">
      <Tap role="link" className="grow" onPress={() => open(tile)}>
        <Picture
          photo={tile.photo}
          iconSize={64}
          className={`aspect-[7/6] w-full ${tile.inStock ? '' : 'opacity-50'}`}
        />
        <View className="grow gap-0.5 px-3 pt-2">
          <Price price={tile.price} oldPrice={tile.oldPrice} from={tile.priceVaries} />
          <Txt kind="caption" tone="neutral" numberOfLines={3}>
            {keepUnits(tile.title)}
          </Txt>
        </View>
        <View className="min-h-11 flex-row items-center gap-1 pb-2 pl-3 pr-11">
          {!tile.inStock && <Txt kind="tiny">Нет в наличии</Txt>}
          {tile.inStock && tile.ratingCount > 0 && (
            <>
              <Glyph name="star" size={16} color={palette.art.orange} />
              <Txt kind="caption" className="shrink">{`${formatRating(tile.ratingAvg)} · ${tile.ratingCount}`}</Txt>
            </>
          )}
        </View>
      </Tap>
      <View className="absolute right-0.5 top-0.5">
        <FavouriteButton small id={tile.id} title={tile.title} />
      </View>
      {tile.inStock && <AddButton tile={tile} />}
    </View>
  );
});
