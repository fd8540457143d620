import type { RequestHandler } from 'express';
import helmet from 'helmet';

export function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    // Photos are shown by the app, which may run on another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    contentSecurityPolicy: {
      directives: {
        // Picked photos are blob: or data: URLs until they are uploaded.
        imgSrc: ["'self'", publicUrl, 'data:', 'blob:'],
        connectSrc: ["'self'", publicUrl, 'data:', 'blob:'],
        upgradeInsecureRequests: publicUrl.startsWith('https:') ? [] : null,
      },
    },
  });
}
