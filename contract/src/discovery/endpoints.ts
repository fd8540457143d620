import { swipeEndpoints } from './swipe-endpoints';

export const discoveryEndpoints = { ...swipeEndpoints };
