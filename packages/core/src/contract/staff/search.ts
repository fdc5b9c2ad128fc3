export const searchTuningRoutes = {};
