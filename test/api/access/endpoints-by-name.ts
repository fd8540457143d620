import { routes } from '../../../server/src/http/routes';

/** Every served endpoint, keyed by "METHOD /path". */
export const endpointsByName = Object.fromEntries(
  routes.map(({ endpoint }) => [`${endpoint.method.toUpperCase()} ${endpoint.path}`, endpoint]),
);
