import express, { Router } from 'express';

/** Serves the exported web app. Every path without a file gets index.html, so direct links work. */
export function createWebAppRouter(webDirectory: string): Router {
  const router = Router();
  router.use(express.static(webDirectory, { index: false, redirect: false }));
  router.get('/{*route}', (_request, response) => {
    response.sendFile('index.html', { root: webDirectory });
  });
  return router;
}
