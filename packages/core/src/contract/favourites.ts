export const favouriteRoutes = {};
