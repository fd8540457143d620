export const chatEndpoints = {};
