import which from 'which';
import { SetupError } from '../../setup-error';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `configuredPath` if it is set and executable, else the first Chromium that is installed under a usual name. */
export function findChromiumPath(configuredPath: string | undefined): string {
  const commands = configuredPath ? [configuredPath] : CHROMIUM_COMMANDS;
  const path = commands.map((command) => which.sync(command, { nothrow: true })).find((result) => result !== null);
  if (path !== undefined) return path;
  throw new SetupError(
    configuredPath
      ? `CHROMIUM_PATH "${configuredPath}" is not an executable file. Set it to Chromium's path, or remove it.`
      : 'Chromium was not found. Install it, or set CHROMIUM_PATH in .env to its path.',
  );
}
