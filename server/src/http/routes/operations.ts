import { operationsEndpoints } from '@semestay/contract/operations';
import { checkHealth, getServerInfo } from '../../workflows/operations/server-status';
import { getOpenApiDocument } from '../openapi-document';
import { defineRoute, type Route } from '../route';

export const operationsRoutes: Route[] = [
  defineRoute(operationsEndpoints.getHealth, checkHealth),
  defineRoute(operationsEndpoints.getOpenApiDocument, () => ({ ...getOpenApiDocument() })),
  defineRoute(operationsEndpoints.getServerInfo, getServerInfo),
];
