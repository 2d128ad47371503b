import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir, userInfo } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export interface PostgresCluster {
  url: string;
  /** Stops without a checkpoint, as in a crash, and starts again. */
  restart(): Promise<void>;
  remove(): Promise<void>;
}

function readCommandOutput(command: string, ...args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8' }).trim();
}

/** PostgreSQL refuses to run as root. */
function getClusterOwner(): { uid: number; gid: number } {
  const { uid, gid } = userInfo();
  if (uid !== 0) return { uid, gid };
  return {
    uid: Number(readCommandOutput('id', '-u', 'postgres')),
    gid: Number(readCommandOutput('id', '-g', 'postgres')),
  };
}

async function findFreePort(): Promise<number> {
  const socketServer = createServer().listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  const { port } = socketServer.address() as AddressInfo;
  await once(socketServer.close(), 'close');
  return port;
}

/** Starts a temporary cluster on loopback with the installed PostgreSQL, so that no shared one is restarted. */
export async function startPostgresCluster(): Promise<PostgresCluster> {
  const binDirectory = readCommandOutput('pg_config', '--bindir');
  const owner = getClusterOwner();
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'veilogg-soak-'));
  await chown(dataDirectory, owner.uid, owner.gid);

  async function runTool(name: string, ...args: string[]): Promise<void> {
    await promisify(execFile)(path.join(binDirectory, name), [...args, '--pgdata', dataDirectory], {
      ...owner,
      cwd: dataDirectory,
    });
  }

  const port = await findFreePort();
  const startOptions = ['--wait', '--log', 'server.log', '--options', `-p ${port} -h 127.0.0.1 -k ''`];
  await runTool('initdb', '--username', 'soak', '--auth', 'trust', '--encoding', 'UTF8');
  await runTool('pg_ctl', 'start', ...startOptions);
  return {
    url: `postgres://soak@127.0.0.1:${port}/postgres`,
    restart: () => runTool('pg_ctl', 'restart', '--mode', 'immediate', ...startOptions),
    async remove() {
      await runTool('pg_ctl', 'stop', '--mode', 'immediate');
      await rm(dataDirectory, { recursive: true });
    },
  };
}
