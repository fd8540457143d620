import type { Route } from '../route';

export const listingRoutes: Route[] = [];
