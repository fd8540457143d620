import type { Route } from '../route';

export const teamRoutes: Route[] = [];
