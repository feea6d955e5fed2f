export interface AppleUser {
  appleUserId: string;
  /** Null unless Apple has verified the address. */
  email: string | null;
}

/** Apple's side of Sign in with Apple. */
export interface AppleIdentity {
  /** Rejects with a 400 for an invalid token or nonce, and a 503 if Apple is unreachable. */
  verifyIdentityToken(identityToken: string, expectedNonce: string): Promise<AppleUser>;
  /** Returns the refresh token, which must be revoked when the account is deleted. */
  exchangeAuthorizationCode(authorizationCode: string): Promise<string>;
  revokeRefreshToken(refreshToken: string): Promise<void>;
}
