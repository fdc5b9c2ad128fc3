export const giftCardRoutes = {};
