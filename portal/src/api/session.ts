import { jwtDecode } from 'jwt-decode';

const TOKEN_KEY = 'veilogg.token';

export function getToken(): string | null {
  return localStorage.getItem(TOKEN_KEY);
}

export function getUserId(): string | null {
  const token = getToken();
  return token === null ? null : (jwtDecode(token).sub ?? null);
}

/** The browser dispatches `storage` only in the other tabs. */
function notifySubscribers(): void {
  window.dispatchEvent(new StorageEvent('storage', { key: TOKEN_KEY }));
}

export function setToken(token: string): void {
  localStorage.setItem(TOKEN_KEY, token);
  notifySubscribers();
}

export function clearToken(): void {
  localStorage.removeItem(TOKEN_KEY);
  notifySubscribers();
}

/** Calls `listener` when any tab signs in, signs out or changes account. Returns the unsubscribe function. */
export function subscribeToUserId(listener: () => void): () => void {
  let lastUserId = getUserId();
  function handleStorage(): void {
    if (getUserId() === lastUserId) return;
    lastUserId = getUserId();
    listener();
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
