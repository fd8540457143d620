import { startApp } from '@/start-app';
import { readApiUrl } from '@/lib/api-url';
import { apiIdentityService, apiPaymentService } from '@/lib/api/api-services';
import { isBrowser } from '@/lib/browser';
import { createLocalPushService } from './local-push-service';

startApp({
  apiUrl: readApiUrl(),
  pushService: isBrowser ? undefined : createLocalPushService(),
  paymentService: apiPaymentService,
  identityService: apiIdentityService,
});
