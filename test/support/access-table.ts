// Written from the shop's rules on what staff may do. It takes nothing from the contract, so that it can check it.

const managers = ['admin', 'manager'];
const staff = [...managers, 'store', 'support', 'doctor'];
export const CALLERS = ['guest', 'shopper', ...staff, 'till', 'exchange'];

const RULES = [
  [
    CALLERS,
    `GET /health, GET /catalogue, GET /products, GET /products/:id, GET /stock, GET /stores, GET /media/:name,
     GET /feed, GET /search/suggestions, GET /reviews, GET /deals, GET /deals/:id, GET /news, GET /news/:id, GET /faq,
     GET /legal/:slug, POST /auth/otp/request, POST /auth/otp/verify, POST /auth/refresh, POST /auth/logout,
     POST /staff/auth/request, POST /staff/auth/verify`,
  ],
  [
    ['shopper'],
    `GET PATCH DELETE /me, GET /me/deletion, GET POST /addresses, PATCH DELETE /addresses/:id,
     GET POST /children, PATCH DELETE /children/:id, GET /card, GET /card/history, POST /card/spend-code,
     GET /cart, PUT /cart/:variantId, POST /promo/check, GET /gift-cards, POST /orders/quote, GET POST /orders,
     GET /orders/:id, POST /orders/:id/cancel, POST /orders/:id/repeat,
     GET /family, POST /family/invite, POST /family/preview, POST /family/join, DELETE /family/members/:profileId,
     GET /favourites, GET /favourites/ids, PUT DELETE /favourites/:id, GET /notices, POST /notices/read,
     POST /reviews, PATCH /reviews/:id, GET /reviews/mine,
     GET POST /wishes, DELETE /wishes/:id, POST DELETE /wishes/:id/take,
     GET POST /rooms, GET /rooms/:id, POST /rooms/:id/read, POST /messages/:id/report,
     GET /blocks, PUT DELETE /blocks/:id`,
  ],
  // Each of these then asks whether the caller belongs in the room.
  [
    ['shopper', ...managers, 'support', 'doctor'],
    `GET /rooms/:id/messages, GET /rooms/:id/changes, POST /uploads, GET /uploads/:id`,
  ],
  [staff, `GET /staff/me`],
  [['doctor'], `GET /staff/chats/:id/child`],
  [
    [...managers, 'support', 'doctor'],
    `GET /staff/chats, GET /staff/chats/:id, POST /staff/chats/:id/take, POST /staff/chats/:id/close`,
  ],
  [
    [...managers, 'support'],
    `GET /staff/chats/:id/customer, GET /staff/customers, GET /staff/customers/:id, GET /staff/customers/:id/ledger,
     POST /staff/customers/:id/adjustments, POST /staff/gift-cards/:id/block,
     GET /staff/reviews, POST /staff/reviews/:id/status, GET /staff/reports, POST /staff/reports/:id/verdict,
     GET /staff/mutes, PUT DELETE /staff/mutes/:id`,
  ],
  // Support may set one status only: cancelled.
  [
    [...managers, 'store', 'support'],
    `GET /staff/orders, GET /staff/orders/counts, GET /staff/orders/:id, POST /staff/orders/:id/status`,
  ],
  [
    [...managers, 'store'],
    `POST /staff/orders/:id/short-picks, POST /staff/orders/:id/returns,
     GET /staff/stock/:location, PUT /staff/stock/:location/:variantId`,
  ],
  [
    [...managers, 'store', 'till'],
    `GET /till/cards/:number, POST /till/quote, POST /till/spend-code, GET POST /till/receipts,
     POST /till/receipts/:id/returns`,
  ],
  [
    managers,
    `GET POST /staff/products, GET PATCH DELETE /staff/products/:id, DELETE /staff/products/:id/edits,
     POST /staff/products/ages, POST /staff/pictures,
     GET POST /staff/categories, GET /staff/categories/all, PUT DELETE /staff/categories/:id,
     GET POST /staff/stores, PUT /staff/stores/:id, GET POST /staff/news, PUT DELETE /staff/news/:id,
     GET POST /staff/faq, PUT DELETE /staff/faq/:id, GET /staff/legal, PUT /staff/legal/:slug,
     GET POST /staff/deals, PUT DELETE /staff/deals/:id, GET /staff/deals/:id/products,
     GET POST /staff/promo-codes, PUT DELETE /staff/promo-codes/:id, GET POST /staff/rooms, PUT DELETE /staff/rooms/:id,
     GET POST /staff/synonyms, PUT DELETE /staff/synonyms/:id,
     GET /staff/search-trial, GET /staff/missed-searches, DELETE /staff/missed-searches/:id,
     GET POST /staff/imports, GET /staff/imports/template, GET /staff/imports/:id, POST /staff/imports/:id/files,
     POST /staff/imports/:id/preview, POST /staff/imports/:id/apply, POST /staff/imports/:id/cancel,
     GET /staff/imports/:id/problems, GET /staff/imports/:id/missing, POST /staff/imports/:id/missing/hide,
     GET /staff/suppliers, GET /staff/warehouses, PATCH /staff/warehouses/:id, GET /staff/picture-hosts,
     GET POST /staff/campaigns, GET /staff/campaigns/audience, GET /staff/dashboard, GET /staff/exports/orders,
     DELETE /staff/gift-cards/:id/block`,
  ],
  [
    ['admin'],
    `GET POST /staff/employees, PUT /staff/employees/:id, GET POST /staff/keys, DELETE /staff/keys/:id,
     GET /staff/audit, POST DELETE /staff/picture-hosts`,
  ],
  [['exchange'], `GET POST /exchange/1c`],
];

/** Who may call each route, by lines such as `GET /staff/audit`. */
export const ACCESS = new Map(
  RULES.flatMap(([callers, routes]) =>
    routes.split(',').flatMap((route) => {
      const words = route.trim().split(' ');
      return words.slice(0, -1).map((method) => [`${method} ${words.at(-1)}`, callers]);
    }),
  ),
);
