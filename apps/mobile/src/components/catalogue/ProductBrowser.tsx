import { formatGoods, PRODUCT_SORTS, type ProductFilter, type ProductSort } from '@lukoshko/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useProducts } from '@/hooks/catalogue';
import { Chip, ChoiceRow, Note, Rail, Sheet, Txt, type EmptyStateProps } from '../common';
import { countRefinements, FilterSheet, type Refinements } from './FilterSheet';
import { ProductGrid } from './ProductGrid';

const SORT_TITLES: Record<ProductSort, string> = {
  popular: 'Популярные',
  price_asc: 'Сначала дешевле',
  price_desc: 'Сначала дороже',
  rating: 'С лучшей оценкой',
  new: 'Новинки',
};

/** With no sort, a search puts its best matches first. */
const sortTitle = (sort?: ProductSort): string => (sort ? SORT_TITLES[sort] : 'Подходящие');

interface Props {
  /** What the screen is about: a category, a deal or a search. */
  scope: ProductFilter;
  empty: EmptyStateProps;
  intro?: ReactNode;
}

/** A grid of goods with its filters and sorting. */
export function ProductBrowser({ scope, empty, intro }: Props): ReactNode {
  const [refinements, refine] = useState<Refinements>({});
  const [sort, setSort] = useState<ProductSort | undefined>(scope.q ? undefined : 'popular');
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  const close = (): void => setSheet(undefined);
  const products = useProducts({ ...scope, ...refinements, sort });
  const { total = 0, searchedInstead } = products.data?.pages[0] ?? {};
  const active = countRefinements(refinements);
  const isEmptyScope = products.isSuccess && total === 0 && active === 0;
  const overFiltered: EmptyStateProps = {
    icon: 'search',
    title: 'Таких товаров нет',
    text: 'Попробуйте убрать часть фильтров.',
    action: { title: 'Сбросить фильтры', onPress: () => refine({}) },
  };

  const header = (
    <>
      {intro}
      {searchedInstead ? (
        <Note glyph="spellcheck" text={`Показываем результаты по запросу «${searchedInstead}»`} />
      ) : null}
      {!isEmptyScope && (
        <Rail>
          <Chip
            role="button"
            glyph="tune"
            title={active ? `Фильтры · ${active}` : 'Фильтры'}
            chosen={active > 0}
            onPress={() => setSheet('filters')}
          />
          <Chip role="button" glyph="swap-vert" title={sortTitle(sort)} onPress={() => setSheet('sort')} />
        </Rail>
      )}
      {total > 0 && (
        <Txt kind="caption" className="-my-1">
          {formatGoods(total)}
        </Txt>
      )}
    </>
  );
  return (
    <>
      <ProductGrid query={products} header={header} empty={active ? overFiltered : empty} />
      <FilterSheet
        open={sheet === 'filters'}
        scope={{ ...scope, sort }}
        chosen={refinements}
        onChange={refine}
        onClose={close}
      />
      <Sheet open={sheet === 'sort'} title="Что показать сначала" onClose={close}>
        <View>
          {(scope.q ? [undefined, ...PRODUCT_SORTS] : PRODUCT_SORTS).map((value) => (
            <ChoiceRow
              key={sortTitle(value)}
              title={sortTitle(value)}
              chosen={value === sort}
              onPress={() => {
                setSort(value);
                close();
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
