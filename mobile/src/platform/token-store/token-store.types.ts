export interface StoredToken {
  userId: string;
  token: string;
}

export interface TokenStore {
  /** Null means that no token is stored. A rejection, as on a locked iPhone, means that it is unknown. */
  readToken(): Promise<StoredToken | null>;
  writeToken(storedToken: StoredToken): Promise<void>;
  deleteToken(): Promise<void>;
}
