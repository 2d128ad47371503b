export interface Downloads {
  /** Streams the response to `path`, as the files adapter names it. Rejects for a status other than 2xx. */
  downloadFile(url: string, path: string, headers: Record<string, string>): Promise<void>;
}
