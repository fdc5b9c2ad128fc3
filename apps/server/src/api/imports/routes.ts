import { importRoutes } from '@lukoshko/core/staff';
import { byOffset } from '../../db/paging';
import { serve, type Domain } from '../../http/domain';
import { uploadedFile } from '../../http/upload';
import { exchangeStep } from './exchange';
import { importJob, tidyImports } from './job';
import { listHosts, picturesJob, queuePictures, setHostAllowed } from './pictures/remote';
import { importById, listImports, listMissing, listProblems, listSuppliers } from './queries';
import { addFile, applyImport, cancelImport, createImport, hideMissing, previewImport } from './service';
import { warehouses } from './tables';
import { templateWorkbook } from './template';
import { mapWarehouse, remapJob } from './warehouses';

export const importsDomain: Domain = {
  jobs: [importJob, remapJob, picturesJob],
  chores: [tidyImports, queuePictures],
  endpoints: serve(importRoutes, {
    listImports: ({ db }, { query }) => listImports(db, query),
    getImportTemplate: templateWorkbook,
    createImport: async (shop, { caller, body }) =>
      importById(shop.db, await createImport(shop, caller.id, body.supplier)),
    getImport: ({ db }, { params }) => importById(db, params.id),
    addImportFile: async (shop, { params, request }) =>
      addFile(shop, params.id, await uploadedFile(request, importRoutes.addImportFile)),
    previewImport: (shop, { params, body }) => previewImport(shop, params.id, body.priceType),
    applyImport: (shop, { params, caller }) => applyImport(shop, params.id, caller.id),
    cancelImport: (shop, { params }) => cancelImport(shop, params.id),
    listImportProblems: ({ db }, { params, query }) => listProblems(db, params.id, query),
    listMissingGoods: ({ db }, { params, query }) => listMissing(db, params.id, query),
    hideMissingGoods: (shop, { params, caller }) => hideMissing(shop, params.id, caller.id),
    listSuppliers: ({ db }, { query }) => listSuppliers(db, query),
    listWarehouses: ({ db }, { query }) =>
      byOffset(query, (skip, take) =>
        db.select().from(warehouses).orderBy(warehouses.title, warehouses.id).offset(skip).limit(take),
      ),
    mapWarehouse: (shop, { params, body, caller }) => mapWarehouse(shop, params.id, body.location, caller.id),
    listPictureHosts: ({ db }, { query }) => listHosts(db, query),
    allowPictureHost: (shop, { body, caller }) => setHostAllowed(shop, body.host, true, caller.id),
    forbidPictureHost: (shop, { query, caller }) => setHostAllowed(shop, query.host, false, caller.id),
    askExchange: exchangeStep,
    sendExchangeFile: exchangeStep,
  }),
};
