export const tillRoutes = {};
