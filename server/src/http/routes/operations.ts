import type { Endpoint } from '@semestay/contract/core';
import { operationsEndpoints, type ContentPageName } from '@semestay/contract/operations';
import { checkHealth, getServerInfo } from '../../workflows/operations/server-status';
import { getOpenApiDocument } from '../openapi-document';
import { buildContentPage } from '../pages/content-page';
import { sendPage } from '../pages/layout';
import { defineRoute, type Route } from '../route';

function defineContentRoute(endpoint: Endpoint, name: ContentPageName): Route {
  return defineRoute(endpoint, async (context, { response }) => {
    sendPage(response, await buildContentPage(context, name));
  });
}

export const operationsRoutes: Route[] = [
  defineRoute(operationsEndpoints.getHealth, checkHealth),
  defineRoute(operationsEndpoints.getOpenApiDocument, () => ({ ...getOpenApiDocument() })),
  defineRoute(operationsEndpoints.getServerInfo, getServerInfo),
  defineContentRoute(operationsEndpoints.getHelpPage, 'help'),
  defineContentRoute(operationsEndpoints.getTermsPage, 'terms'),
  defineContentRoute(operationsEndpoints.getPrivacyPage, 'privacy'),
];
