import { bonusesEarned, formatAge, formatAgeRange, formatBonuses, type Product } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useChosenChild } from '@/hooks/children';
import { firstVariant } from '@/utils/configurator';
import { Price } from '../catalogue/Price';
import { Body, Note, Pill, Section, Txt } from '../common';
import { Paragraphs } from '../content/Paragraphs';
import { RatingLine } from '../reviews/RatingLine';
import { ReviewsPreview } from '../reviews/ReviewsPreview';
import { Availability } from './Availability';
import { BuyBar } from './BuyBar';
import { Configurator } from './Configurator';
import { PhotoPager } from './PhotoPager';

interface Props {
  product: Product;
  /** From a wish or an order. */
  wantedVariantId?: string;
  onRefresh(): Promise<unknown>;
}

export function ProductView({ product, wantedVariantId, onRefresh }: Props): ReactNode {
  const child = useChosenChild();
  const [variantId, setVariantId] = useState(wantedVariantId);
  const variant =
    product.variants.find(({ id }) => id === variantId) ?? firstVariant(product.variants, child?.clothingSize);
  if (!variant) return null;
  const earned = bonusesEarned(variant.price);
  const ages = formatAgeRange(product);
  return (
    <Body onRefresh={onRefresh} footer={<BuyBar product={product} variant={variant} />}>
      <PhotoPager photos={product.photos} />
      <View className="gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Price large price={variant.price} oldPrice={variant.oldPrice} />
          {earned > 0 && <Pill tone="bonus" text={`+${formatBonuses(earned)}`} />}
        </View>
        <Txt kind="heading" role="heading">
          {product.title}
        </Txt>
        <RatingLine product={product} suffix={ages} />
      </View>
      {child && child.ageMonths < (product.ageMinMonths ?? 0) && (
        <Note
          tone="bonus"
          glyph="child-care"
          text={`Этот товар для детей постарше. ${child.name}: пока ${formatAge(child.ageMonths)}.`}
        />
      )}
      <Configurator variants={product.variants} current={variant} child={child} onChoose={setVariantId} />
      <Availability variant={variant} />
      <Section title="О товаре">
        {product.description ? <Paragraphs text={product.description} /> : null}
        {Object.entries({ Бренд: product.brand, Возраст: ages ?? 'не указан', Артикул: variant.sku }).map(
          ([name, value]) => (value ? <Txt key={name} kind="caption" selectable>{`${name}: ${value}`}</Txt> : null),
        )}
      </Section>
      <ReviewsPreview product={product} />
    </Body>
  );
}
