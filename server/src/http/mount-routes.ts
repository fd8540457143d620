import { coreRefusals, limits } from '@semestay/contract/core';
import express, { type Express, type Request } from 'express';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { Context } from '../context';
import { RefusalError } from '../refusal-error';
import { authenticateToken } from '../workflows/accounts/sessions/session-tokens';
import type { Caller, Route } from './route';

const parseJsonBody = express.json({ limit: limits.jsonBodyBytes });
const parseFormBody = express.urlencoded({ limit: limits.jsonBodyBytes });

export function mountRoutes(app: Express, context: Context, routes: Route[]): void {
  const writeLimiter = new RateLimiterMemory({
    points: limits.writesPerAccountPerMinute,
    duration: 60,
  });

  async function authenticateCaller(request: Request): Promise<Caller> {
    const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    const session = await authenticateToken(context, token);
    if (request.method !== 'GET') {
      await writeLimiter.consume(session.userId).catch(() => {
        throw new RefusalError(coreRefusals.rateLimited);
      });
    }
    return { userId: session.userId, sessionId: session.id };
  }

  for (const route of routes) {
    const { method, path, access, body, acceptsForm } = route.endpoint;
    const bodyParsers = body ? [parseJsonBody] : [];
    if (acceptsForm) bodyParsers.push(parseFormBody);
    app[method](path, ...bodyParsers, async (request, response) => {
      const caller = access === 'user' ? await authenticateCaller(request) : undefined;
      const record = await route.handleRequest(context, caller, request, response);
      if (response.headersSent) return;
      response.setHeader('Cache-Control', 'no-store');
      if (record === undefined) response.status(204).end();
      else response.json(record);
    });
  }
}
