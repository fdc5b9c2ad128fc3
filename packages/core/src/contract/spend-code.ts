export const spendCodeRoutes = {};
