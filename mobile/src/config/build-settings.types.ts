/** What app.config.ts reads from the environment and embeds as `extra`. An unset variable gives an empty string. */
export interface BuildSettings {
  /** An HTTPS URL in a release build. */
  apiUrl: string;
  mapboxToken: string;
}
