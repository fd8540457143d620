import { OpenApiGeneratorV31, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { refusalSchema, type Endpoint } from '@semestay/contract/core';
import { endpointsByFeature } from '@semestay/contract/endpoints';
import { z } from 'zod';
import packageManifest from '../../package.json' with { type: 'json' };

type OpenApiDocument = ReturnType<OpenApiGeneratorV31['generateDocument']>;

const PATH_PARAMETER = /:(\w+)/g;
const UPLOAD_PATH = '/media';

const uploadContent = {
  'multipart/form-data': { schema: z.object({ file: z.string().meta({ format: 'binary' }) }) },
};

function describeJson(schema: z.ZodType): Record<string, { schema: z.ZodType }> {
  return { 'application/json': { schema } };
}

function describeRequest({ path, query, body }: Endpoint): RouteConfig['request'] {
  const parameters = [...path.matchAll(PATH_PARAMETER)].map(([, name]) => [name, z.uuid()]);
  const content = path === UPLOAD_PATH ? uploadContent : body && describeJson(body);
  return {
    params: z.object(Object.fromEntries(parameters)),
    query: query as z.ZodObject | undefined,
    body: content && { required: true, content },
  };
}

function describeEndpoint(feature: string, operationId: string, endpoint: Endpoint): RouteConfig {
  const successResponse: RouteConfig['responses'] = endpoint.response
    ? { 200: { description: 'Success', content: describeJson(endpoint.response) } }
    : { '2XX': { description: 'Success, without a JSON body' } };
  return {
    method: endpoint.method,
    path: endpoint.path.replace(PATH_PARAMETER, '{$1}'),
    operationId,
    summary: endpoint.summary,
    tags: [feature],
    security: endpoint.access === 'user' ? [{ sessionToken: [] }] : [],
    request: describeRequest(endpoint),
    responses: {
      ...successResponse,
      default: {
        description: 'Refusal',
        content: describeJson(refusalSchema.meta({ id: 'Refusal' })),
      },
    },
  };
}

function buildOpenApiDocument(): OpenApiDocument {
  const routes = Object.entries(endpointsByFeature).flatMap(([feature, endpoints]) =>
    Object.entries(endpoints).map(([name, endpoint]) => describeEndpoint(feature, name, endpoint)),
  );
  const generator = new OpenApiGeneratorV31(routes.map((route) => ({ type: 'route', route })));
  const document = generator.generateDocument({
    openapi: '3.1.0',
    info: { title: 'Semestay API', version: packageManifest.version },
  });
  document.components = {
    ...document.components,
    securitySchemes: { sessionToken: { type: 'http', scheme: 'bearer' } },
  };
  return document;
}

let cachedDocument: OpenApiDocument | undefined;

/** The OpenAPI 3.1 description of every endpoint in the contract. */
export function getOpenApiDocument(): OpenApiDocument {
  return (cachedDocument ??= buildOpenApiDocument());
}
