import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { readTollPointFile } from './read-toll-point-file';
import { readTrackFile } from './read-track-file';
import { replayFixes } from './replay-fixes';

const USAGE = 'Usage: npm run --silent replay -- [--toll-points FILE] TRACK.csv...';

/** Returns null, and reports the cause, if `readFile` fails. */
function tryReadFile<Content>(file: string, readFile: (filePath: string) => Content): Content | null {
  try {
    // npm runs a script in the project's root, and INIT_CWD is where the command was typed.
    return readFile(resolve(process.env.INIT_CWD ?? '', file));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
    return null;
  }
}

function runReplay(): void {
  const { values, positionals: files } = parseArgs({
    options: { 'toll-points': { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('No track file was given.');
  const tollPoints = values['toll-points'] === undefined ? [] : tryReadFile(values['toll-points'], readTollPointFile);
  if (!tollPoints) return;

  for (const file of files) {
    const fixes = tryReadFile(file, readTrackFile);
    if (fixes) console.log(JSON.stringify({ file, ...replayFixes(fixes, tollPoints) }));
  }
}

try {
  runReplay();
} catch (error) {
  console.error(`${(error as Error).message}\n${USAGE}`);
  process.exitCode = 2;
}
