export interface AppleIdentity {
  /** Apple's lasting id for the person. */
  subject: string;
  nonce: string;
  /** Null unless Apple has verified an address. */
  email: string | null;
}

/** Every call rejects if Apple can't be reached. */
export interface AppleService {
  /** Null for a token that Apple didn't issue to this app, or that has expired. */
  verify(identityToken: string): Promise<AppleIdentity | null>;
  /** Trades a person's authorisation code for the refresh token that `revoke` takes. */
  exchange(authorizationCode: string, subject: string): Promise<string>;
  revoke(refreshToken: string): Promise<void>;
}
