export const cartRoutes = {};
