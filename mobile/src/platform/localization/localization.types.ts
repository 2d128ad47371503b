export interface Localization {
  /** Returns the device's languages as ISO 639 codes, most preferred first. */
  getLanguageCodes: () => string[];
}
