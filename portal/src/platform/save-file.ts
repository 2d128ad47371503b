import { MINUTE_MS } from '@veilogg/domain/format';

/** Hands `content` to the browser as a download. */
export function saveFile(content: Blob, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(content);
  link.download = fileName;
  link.click();
  // Safari reads the URL only after the user has allowed the download.
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
