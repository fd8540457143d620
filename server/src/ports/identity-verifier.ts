export type IdentityCheckStatus = 'pending' | 'verified' | 'failed';

export interface IdentityVerifier {
  startCheck(request: { userId: string; name: string }): Promise<{ checkId: string }>;
  getCheckStatus(checkId: string): Promise<IdentityCheckStatus>;
}
