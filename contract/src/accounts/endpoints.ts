import { authEndpoints } from './auth-endpoints';
import { meEndpoints } from './me-endpoints';
import { profileEndpoints } from './profile-endpoints';

export const accountEndpoints = { ...authEndpoints, ...profileEndpoints, ...meEndpoints };
