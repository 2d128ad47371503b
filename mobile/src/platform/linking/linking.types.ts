export interface LinkingAdapter {
  openUrl: (url: string) => Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openAppSettings: () => Promise<void>;
  /** Opens the page with the phone's location switch, or the nearest page that an app may open. */
  openLocationSettings: () => Promise<void>;
  /** Reports each `veilogg://` link once, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToLinks: (listener: (url: string) => void) => () => void;
}
