export const matchesRoutes = [];
