import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { exportPreview, servePreview } from '../dev/preview/static-preview';

/** Builds the portal and the app's preview. With PREVIEW_ORIGIN set, the tests use that running preview instead. */
export default async function buildClients() {
  await promisify(execFile)('npm', ['run', 'build', '--workspace', 'portal']);
  if (process.env.PREVIEW_ORIGIN) return;

  const previewDirectory = path.resolve('dev/dist/e2e');
  await exportPreview(previewDirectory);
  const preview = await servePreview(previewDirectory);
  process.env.PREVIEW_ORIGIN = preview.origin;
  return preview.close;
}
