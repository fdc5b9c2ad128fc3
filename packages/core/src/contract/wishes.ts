export const wishRoutes = {};
