export const bookingEndpoints = {};
