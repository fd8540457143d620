import path from 'node:path';
import { Router } from 'express';
import serveCompressed from 'express-static-gzip';

/** Expo puts a content hash in the name of every file in these directories. */
const HASHED_DIRECTORIES = ['/_expo', '/assets'];

/** Serves the exported web app, with the Brotli and gzip copies that the build writes. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  const options = { enableBrotli: true, orderPreference: ['br'], index: false };
  for (const directory of HASHED_DIRECTORIES) {
    const serveStatic = { index: false, immutable: true, maxAge: '1y', fallthrough: false };
    router.use(
      directory,
      serveCompressed(path.join(webDirectory, directory), { ...options, serveStatic }),
    );
  }
  router.use(
    serveCompressed(webDirectory, { ...options, serveStatic: { index: false, redirect: false } }),
  );
  // Every other path is a route of the app, so direct links work.
  router.get('/{*route}', (_request, response) => {
    response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
