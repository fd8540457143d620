export const discoveryEndpoints = {};
