export const reviewModerationRoutes = {};
