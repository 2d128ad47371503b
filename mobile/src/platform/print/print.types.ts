export interface PrintAdapter {
  /** Prints `html` on A4 landscape, and returns the URI of a PDF file in the cache directory. */
  printToPdf: (html: string) => Promise<string>;
}
