import { Router } from 'express';
import type { Settings } from '../settings';

const ANDROID_PACKAGE = 'com.semestay.app';

/** mobile/app.config.js lists the same paths for Android. The server's other pages stay in the browser. */
const applePaths = [
  { '/': '/app' },
  { '/': '/app/*' },
  { '/': '/l/*/flyer', exclude: true },
  { '/': '/l/*' },
];

/** The files by which iOS and Android verify that the installed app may open this site's links. */
export function createAppLinksRouter({ APPLE_APP_ID, ANDROID_CERT_SHA256 }: Settings): Router {
  const router = Router();
  if (APPLE_APP_ID) {
    router.get('/.well-known/apple-app-site-association', (_request, response) => {
      response.json({
        applinks: { details: [{ appIDs: [APPLE_APP_ID], components: applePaths }] },
      });
    });
  }
  if (ANDROID_CERT_SHA256) {
    router.get('/.well-known/assetlinks.json', (_request, response) => {
      response.json([
        {
          relation: ['delegate_permission/common.handle_all_urls'],
          target: {
            namespace: 'android_app',
            package_name: ANDROID_PACKAGE,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256,
          },
        },
      ]);
    });
  }
  return router;
}
