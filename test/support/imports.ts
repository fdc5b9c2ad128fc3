import { addEmployee } from './people';

/** A manager who imports through the office's routes. Files are `{ name: content }`. */
export async function addImporter(shop) {
  const { api, tokens } = await addEmployee(shop, 'manager');

  async function settled({ id }) {
    await shop.jobs.drain(shop);
    const params = { id };
    const { items: problems } = await api.listImportProblems({ params, query: { limit: 100 } });
    return { ...(await api.getImport({ params })), params, problems };
  }

  async function preview(files, { supplier = null, priceType = null } = {}) {
    const { id } = await api.createImport({ body: { supplier } });
    for (const name of Object.keys(files))
      await api.addImportFile({ params: { id }, file: new File([files[name]], name) });
    await api.previewImport({ params: { id }, body: { priceType } });
    return settled({ id });
  }

  async function load(files, options = {}) {
    const run = await preview(files, options);
    if (run.status === 'ready') await api.applyImport({ params: run.params });
    return settled(run);
  }

  /** The products of this title, as shoppers get them. */
  async function named(title) {
    const found = await shop.sql('select id from products where title = $1 order by seq', [title]);
    return Promise.all(found.map((params) => shop.guest.getProduct({ params })));
  }

  /** Differs after any write to the catalogue, even of the same values. */
  function rowVersions() {
    const tables = [
      'categories',
      'products',
      'variants',
      'stock',
      'listing',
      'warehouses',
      'import_pictures',
      'import_terms',
    ];
    return Promise.all(tables.map((table) => shop.sql(`select xmin::text, ctid::text from ${table} order by 2`)));
  }

  return { api, tokens, settled, preview, load, named, rowVersions };
}
