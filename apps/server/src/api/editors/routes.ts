import { editorRoutes } from '@lukoshko/core/staff';
import { eq } from 'drizzle-orm';
import { randomUUID } from 'node:crypto';
import { found } from '../../db/errors';
import { serve, type Domain } from '../../http/domain';
import { uploadedBytes } from '../../http/upload';
import { savePicture } from '../catalogue/pictures';
import { variants } from '../catalogue/tables';
import { legalTexts } from '../content/tables';
import { storeEditor } from '../stores/editor';
import { categoryEditor } from './categories';
import { faqEditor, newsEditor } from './content';
import { dealEditor, goodsOfDeal } from './deals';
import { editGoods } from './goods-edit';
import { findProducts, productRecord } from './product-queries';
import { addProduct, changeProduct, handBackToImports, removeProduct, setAges } from './products';
import { allowedLocation, findStock, setOnHand } from './stock';

export const editorsDomain: Domain = {
  endpoints: serve(editorRoutes, {
    findCategories: categoryEditor.find,
    listAllCategories: (shop, { query }) =>
      categoryEditor.find(shop, { query: { ...query, limit: Number.MAX_SAFE_INTEGER } }),
    createCategory: categoryEditor.create,
    updateCategory: categoryEditor.update,
    deleteCategory: categoryEditor.remove,

    findStores: storeEditor.find,
    createStore: storeEditor.create,
    updateStore: storeEditor.update,

    findNews: newsEditor.find,
    createNews: newsEditor.create,
    updateNews: newsEditor.update,
    deleteNews: newsEditor.remove,

    findFaq: faqEditor.find,
    createFaq: faqEditor.create,
    updateFaq: faqEditor.update,
    deleteFaq: faqEditor.remove,

    findDeals: dealEditor.find,
    createDeal: dealEditor.create,
    updateDeal: dealEditor.update,
    deleteDeal: dealEditor.remove,
    findDealGoods: async ({ db }, { params }) => ({ items: await goodsOfDeal(db, params.id), nextCursor: null }),

    findLegalTexts: async ({ db }) => ({ items: await db.select().from(legalTexts), nextCursor: null }),
    async saveLegalText({ db, clock }, { params, body }) {
      const text = { ...params, ...body, updatedAt: clock.now() };
      await db.insert(legalTexts).values(text).onConflictDoUpdate({ target: legalTexts.slug, set: text });
      return text;
    },
    uploadPicture: async ({ files }, { request }) => ({
      url: await savePicture(files, await uploadedBytes(request, editorRoutes.uploadPicture)),
    }),

    findProducts: ({ db }, { query }) => findProducts(db, query),
    openProduct: ({ db }, { params }) => productRecord(db, params.id),
    async createProduct(shop, { caller, body }) {
      const id = randomUUID();
      await editGoods(shop, caller, [id], (edit) => addProduct(edit, id, body));
      return productRecord(shop.db, id);
    },
    async updateProduct(shop, { caller, params: { id }, body }) {
      await editGoods(shop, caller, [id], (edit) => changeProduct(edit, id, body));
      return productRecord(shop.db, id);
    },
    deleteProduct: (shop, { caller, params: { id } }) =>
      editGoods(shop, caller, [id], (edit) => removeProduct(edit, id)),
    handBackProduct: (shop, { caller, params: { id } }) =>
      editGoods(shop, caller, [], (edit) => handBackToImports(edit, id)),
    setProductAges: (shop, { caller, body: { productIds, ...ages } }) =>
      editGoods(shop, caller, productIds, (edit) => setAges(edit, productIds, ages)),

    findStock: ({ db }, { caller, params, query }) => findStock(db, allowedLocation(caller, params.location), query),
    async setStock(shop, { caller, params, body }) {
      const location = allowedLocation(caller, params.location);
      const variant = found(await shop.db.select().from(variants).where(eq(variants.id, params.variantId)));
      await editGoods(shop, caller, [variant.productId], (edit) => setOnHand(edit, variant, location, body.onHand));
    },
  }),
};
