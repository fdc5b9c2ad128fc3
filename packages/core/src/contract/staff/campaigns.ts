export const campaignRoutes = {};
