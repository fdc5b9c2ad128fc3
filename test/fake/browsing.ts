import { fitsAge, isAnywhere } from '@lukoshko/core';
import { randomUUID } from 'node:crypto';
import { add, byId, page } from './records';

/** Adds a product to the fake shop, with the same arguments as the real shop's `addProduct`. */
export function addFakeProduct(state, { price = 1000_00, stock = { online: 100 }, variants = [{}], ...fields } = {}) {
  const id = randomUUID();
  const blank = {
    categoryId: null,
    title: 'Мишка Тоша',
    brand: '',
    description: '',
    ageMinMonths: null,
    ageMaxMonths: null,
    photos: [],
    ratingAvg: 0,
    ratingCount: 0,
  };
  const made = variants.map(({ stock: own = stock, ...variant }) => ({
    ...{ id: randomUUID(), productId: id, sku: '', attributes: {}, price, oldPrice: null, ...variant },
    stock: Object.entries(own).map(([storeId, qty]) => ({ storeId, qty })),
  }));
  return add(state.products, { ...blank, ...fields, id, variants: made, variantId: made[0].id });
}

function tileOf({ variants, ...product }) {
  const price = Math.min(...variants.map((variant) => variant.price));
  const soleVariantId = variants.length === 1 ? variants[0].id : null;
  return {
    ...product,
    photo: null,
    price,
    oldPrice: null,
    priceVaries: variants.some((variant) => variant.price > price),
    inStock: variants.some(isAnywhere),
    soleVariantId,
  };
}

const suits = (product, months) =>
  months === undefined || ((product.ageMinMonths ?? product.ageMaxMonths) !== null && fitsAge(product, months));

export function browsing(state) {
  Object.assign(state, {
    categories: [],
    products: [],
    stores: [],
    deals: [],
    news: [],
    faq: [],
    favourites: new Set(),
  });
  const titled = (q = '') =>
    state.products.filter(({ title }) => title.toLowerCase().includes(q.toLowerCase())).map(tileOf);

  return {
    getCatalogue: () => page(state.categories),
    getProduct: ({ params }) => byId(state.products, params.id),
    listProducts({ query }) {
      const tiles = titled(query.q).filter(
        (tile) => suits(tile, query.ageMonths) && (!query.categoryId || tile.categoryId === query.categoryId),
      );
      const stocked = tiles.filter((tile) => tile.inStock);
      const items = query.inStock ? stocked : tiles;
      const facets = { price: null, inStock: stocked.length, ageBands: [], brands: [], attributes: [] };
      return { ...page(items), total: items.length, facets, searchedInstead: null };
    },
    suggest: ({ query }) => ({ phrases: [], categories: [], products: titled(query.q) }),
    getFeed({ query, signedIn }) {
      const children = signedIn ? state.children : [];
      const child = children.find(({ id }) => id === query.childId) ?? children[0];
      const items = titled().filter((tile) => tile.inStock && suits(tile, child?.ageMonths));
      const deals = state.deals.filter((deal) => !child || fitsAge(deal, child.ageMonths));
      return {
        ...page(items),
        children,
        childId: child?.id ?? null,
        deals,
        news: state.news,
        wishes: [],
        birthdays: [],
      };
    },
    listStores: () => page(state.stores),
    listDeals: () => page(state.deals),
    getDeal: ({ params }) => byId(state.deals, params.id),
    listNews: () => page(state.news),
    getNews: ({ params }) => byId(state.news, params.id),
    listFaq: () => page(state.faq),
    getLegalText: () => ({ body: '' }),

    listFavourites: () => page(titled().filter(({ id }) => state.favourites.has(id))),
    listFavouriteIds: () => page([...state.favourites]),
    addFavourite: ({ params }) => state.favourites.add(byId(state.products, params.id).id),
    removeFavourite: ({ params }) => state.favourites.delete(params.id),
  };
}
