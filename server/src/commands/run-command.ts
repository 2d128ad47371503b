import { SetupError } from '../setup-error';

/** Runs an entry point. A `SetupError` is printed as one line and ends the process with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
