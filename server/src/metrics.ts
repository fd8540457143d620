import { createServer } from 'node:http';
import express, { type RequestHandler } from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';
import { drainHttpServer, trackOpenSockets } from './lifecycle/drain-http-server';
import { listenOnPort } from './lifecycle/listen-on-port';
import { countJobsByState } from './queries/job-queue';
import { listOldestCaseAges } from './queries/support-cases';

export interface MetricsServer {
  /** Middleware for the public app. */
  recordRequest: RequestHandler;
  stop(): Promise<void>;
}

function registerStateGauge(
  registry: Registry,
  definition: { name: string; help: string },
  getCounts: () => Promise<Record<string, number>>,
): void {
  new Gauge({
    ...definition,
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      const counts = await getCounts();
      this.reset();
      for (const [state, count] of Object.entries(counts)) this.set({ state }, count);
    },
  });
}

/** Serves GET /metrics in the Prometheus format, on a port of its own. */
export async function startMetricsServer(
  { database, settings, clock }: Context,
  countSockets: () => number,
): Promise<MetricsServer> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerStateGauge(
    registry,
    { name: 'semestay_database_connections', help: 'Pool connections and waiting queries' },
    async () => {
      const { totalCount, idleCount, waitingCount } = database.pool;
      return { busy: totalCount - idleCount, idle: idleCount, waiting: waitingCount };
    },
  );
  registerStateGauge(
    registry,
    { name: 'semestay_jobs', help: 'Background jobs of all processes' },
    // The other metrics stay readable during a PostgreSQL outage.
    () => countJobsByState(database).catch(() => ({})),
  );
  new Gauge({
    name: 'semestay_open_sockets',
    help: 'Open WebSocket connections',
    registers: [registry],
    collect() {
      this.set(countSockets());
    },
  });
  new Gauge({
    name: 'semestay_oldest_open_case_age_seconds',
    help: 'Age of the oldest case that awaits support, or 0 without one',
    labelNames: ['kind'],
    registers: [registry],
    async collect() {
      const ages = await listOldestCaseAges(database, clock.now()).catch(() => []);
      this.reset();
      for (const { kind, ageSeconds } of ages) this.set({ kind }, ageSeconds);
    },
  });
  const requestDuration = new Histogram({
    name: 'semestay_http_request_duration_seconds',
    help: 'Time to answer an HTTP request',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5],
    registers: [registry],
  });
  const refusals = new Counter({
    name: 'semestay_refusals_total',
    help: 'Refused HTTP requests',
    labelNames: ['reason'],
    registers: [registry],
  });

  const app = express().get('/metrics', async (_request, response) => {
    response.type(registry.contentType).send(await registry.metrics());
  });
  const httpServer = createServer(app);
  const openSockets = trackOpenSockets(httpServer);
  await listenOnPort(httpServer, 'METRICS_PORT', {
    port: settings.METRICS_PORT,
    host: settings.METRICS_HOST,
  });

  return {
    recordRequest(request, response, next) {
      const stopTimer = requestDuration.startTimer();
      response.once('finish', () => {
        // The route pattern holds no id, so the number of series is bounded.
        const route = String(request.route?.path ?? 'other');
        stopTimer({ method: request.method, route, status: response.statusCode });
        const reason: string | undefined = response.locals.refusalReason;
        if (reason) refusals.inc({ reason });
      });
      next();
    },
    stop: () => drainHttpServer(httpServer, openSockets),
  };
}
