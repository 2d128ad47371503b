import { printToFileAsync } from 'expo-print';
import type { PrintAdapter } from './print.types';

/** In points. The default paper is US Letter. */
const A4_LANDSCAPE = { width: 842, height: 595 };

export const printAdapter: PrintAdapter = {
  async printToPdf(html) {
    // Without `textZoom`, Android's WebView applies the system font scale, and the text outgrows its rows.
    const { uri } = await printToFileAsync({ html, ...A4_LANDSCAPE, textZoom: 100 });
    return uri;
  },
};
