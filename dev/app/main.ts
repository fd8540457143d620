import { startApp } from '@/start-app';
import { readApiUrl } from '@/lib/api-url';
import { apiIdentityService, apiPaymentService } from '@/lib/api/api-services';

startApp({
  apiUrl: readApiUrl(),
  paymentService: apiPaymentService,
  identityService: apiIdentityService,
});
