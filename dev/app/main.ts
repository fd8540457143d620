import { startApp } from '@/start-app';
import { readApiUrl } from '@/lib/api-url';

startApp({
  apiUrl: readApiUrl(),
});
