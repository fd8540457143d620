import { operationsEndpoints } from '@semestay/contract/operations';
import { checkHealth } from '../../workflows/operations/check-health';
import { getServerInfo } from '../../workflows/operations/get-server-info';
import { getOpenApiDocument } from '../openapi-document';
import { defineRoute, type Route } from '../route';

export const operationsRoutes: Route[] = [
  defineRoute(operationsEndpoints.getHealth, checkHealth),
  defineRoute(operationsEndpoints.getOpenApiDocument, () => ({ ...getOpenApiDocument() })),
  defineRoute(operationsEndpoints.getServerInfo, getServerInfo),
];
