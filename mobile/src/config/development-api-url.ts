const SERVER_PORT = 3000;

/** `metroHostUri` is Metro's `host:port`. `npm run dev` starts the server on the same host. */
export function getDevelopmentApiUrl(metroHostUri = 'localhost'): string {
  return `http://${metroHostUri.replace(/:\d+$/, '')}:${SERVER_PORT}`;
}
