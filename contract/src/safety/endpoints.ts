export const safetyEndpoints = {};
