export const limits = {
  jsonBodyBytes: 64 * 1024,
  socketFrameBytes: 16 * 1024,
  photoBytes: 15 * 1024 * 1024,
  photoPixels: 50_000_000,
  pageSize: 50,
  amountCents: 100_000_00,
  yearsAhead: 50,
  writesPerAccountPerMinute: 600,
} as const;
