export const codeRules = {
  digitCount: 6,
  lifetimeMinutes: 10,
  maxAttempts: 5,
  resendDelaySeconds: 60,
} as const;
