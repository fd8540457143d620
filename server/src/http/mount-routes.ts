import { limits } from '@semestay/contract/core';
import express, { type Express, type Request } from 'express';
import type { Context } from '../context';
import { authenticateToken } from '../workflows/accounts/sessions/session-tokens';
import { CallerLimits } from './caller-limits';
import type { Caller, Route } from './route';

const parseJsonBody = express.json({ limit: limits.jsonBodyBytes });
const parseFormBody = express.urlencoded({ limit: limits.jsonBodyBytes });

async function authenticateCaller(context: Context, request: Request): Promise<Caller> {
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const session = await authenticateToken(context, token);
  return { userId: session.userId, sessionId: session.id };
}

export function mountRoutes(app: Express, context: Context, routes: Route[]): void {
  const callerLimits = new CallerLimits();

  for (const route of routes) {
    const { method, path, access, body, acceptsForm } = route.endpoint;
    const bodyParsers = body ? [parseJsonBody] : [];
    if (acceptsForm) bodyParsers.push(parseFormBody);
    app[method](path, ...bodyParsers, async (request, response) => {
      const caller = access === 'user' ? await authenticateCaller(context, request) : undefined;
      const record = await callerLimits.admitRequest(
        route.endpoint,
        caller?.userId ?? String(request.ip),
        () => route.handleRequest(context, caller, request, response),
      );
      if (response.headersSent) return;
      response.setHeader('Cache-Control', 'no-store');
      if (record === undefined) response.status(204).end();
      else response.json(record);
    });
  }
}
