import type { PrintAdapter } from '../../mobile/src/platform/print/print.types';
import type { FakeFiles } from './fake-files';

/** The "PDF" that this fake writes holds the HTML source, so that a test can read what was printed. */
export function createFakePrint(files: FakeFiles): PrintAdapter {
  let printCount = 0;
  return {
    async printToPdf(html) {
      printCount += 1;
      return files.writeCacheFile(`print-${printCount}.pdf`, html);
    },
  };
}
