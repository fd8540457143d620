export interface IdentityCheckRequest {
  userId: string;
  /** The name that the document must show. */
  name: string;
  /** Where the verifier's page sends the user when they leave it. */
  returnUrl: string;
}

export type IdentityCheckState =
  /** `url` is the verifier's page. It is null once the user has done their part. */
  { status: 'pending'; url: string | null } | { status: 'verified' | 'failed' | 'expired' };

export interface IdentityVerifier {
  startCheck(request: IdentityCheckRequest): Promise<{ checkId: string; url: string }>;
  getCheck(checkId: string): Promise<IdentityCheckState>;
}
