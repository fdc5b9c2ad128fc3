export const chatConsoleRoutes = {};
