import { authEndpoints } from './auth-endpoints';
import { meEndpoints } from './me-endpoints';

export const accountEndpoints = { ...authEndpoints, ...meEndpoints };
