import { existsSync } from 'node:fs';

async function runDevCommand(): Promise<void> {
  if (!existsSync('server/node_modules/express')) {
    throw new Error('The server\'s packages are not installed: run "npm ci --prefix server".');
  }
  // Imported after the check, since it loads the server's packages.
  const { startDevEnvironment } = await import('./dev-environment');
  await startDevEnvironment();
}

runDevCommand().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
