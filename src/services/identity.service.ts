export interface GoogleAuthorization {
  code: string;
  codeVerifier: string;
  clientId: string;
  redirectUri: string;
}

export interface AppleAuthorization {
  identityToken: string;
  authorizationCode: string;
  /** Apple sends the name once; it is repeated until `clearAppleDisplayName`. */
  displayName?: string;
}

/**
 * Third-party sign-in. `nonce` is the raw value issued by the server. Both
 * flows resolve with null when the user cancels.
 */
export interface IdentityService {
  isGoogleAvailable: boolean;
  isAppleAvailable: boolean;
  authorizeWithGoogle(nonce: string): Promise<GoogleAuthorization | null>;
  authorizeWithApple(nonce: string): Promise<AppleAuthorization | null>;
  /** Call once the server has accepted an Apple authorization. */
  clearAppleDisplayName(): Promise<void>;
}
