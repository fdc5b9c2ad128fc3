export const familyRoutes = {};
