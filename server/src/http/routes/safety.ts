import type { Route } from '../route';

export const safetyRoutes: Route[] = [];
