import { MINUTE_MS } from '@veilogg/domain/format';
import { vi } from 'vitest';
import { isConnectionError } from '../../mobile/src/api/api-error';
import { dropRequest, type Fault, loseReply, respondWithCaptivePortal } from '../fakes/faulty-backend';
import type { RequestEvent, Schedule, Step } from './schedule';
import { type SimulatedDevice, syncUntilConverged } from './simulated-device';

interface Simulation<Edit> {
  devices: SimulatedDevice[];
  applyEdit(device: SimulatedDevice, edit: Edit): Promise<void>;
}

/** Moves the true time forward. The server runs in this process, so it reads the same mocked date as the devices. */
function advanceTime(): void {
  vi.setSystemTime(Date.now() + MINUTE_MS);
}

function createFault<Edit>({ applyEdit }: Simulation<Edit>, device: SimulatedDevice, event: RequestEvent<Edit>): Fault {
  if (event === 'dropRequest') return dropRequest;
  if (event === 'loseReply') return loseReply;
  if (event === 'captivePortal') return respondWithCaptivePortal;
  if (event === 'killBeforeReply')
    return (config, forward) => loseReply(config, forward).finally(() => device.restartApp());
  if (event === 'deliver') return (config, forward) => forward(config);
  return (config, forward) =>
    forward(config)
      .finally(advanceTime)
      .finally(() => applyEdit(device, event.edit));
}

async function runFaultySync<Edit>(
  simulation: Simulation<Edit>,
  device: SimulatedDevice,
  events: RequestEvent<Edit>[],
): Promise<void> {
  const accountAtStart = device.account;
  try {
    await device.runSync(events.map((event) => createFault(simulation, device, event)));
  } catch (error) {
    const wasKilled = device.account !== accountAtStart;
    if (!wasKilled && !isConnectionError(error)) throw error;
  }
}

async function runStep<Edit>(
  simulation: Simulation<Edit>,
  device: SimulatedDevice,
  step: Step<Edit>,
): Promise<unknown> {
  switch (step.type) {
    case 'edit':
      return simulation.applyEdit(device, step.edit);
    case 'sync':
      return runFaultySync(simulation, device, step.requestEvents);
    case 'syncAllAtOnce':
      return Promise.all(simulation.devices.map((eachDevice) => eachDevice.runSync()));
    case 'restart':
      return device.restartApp();
    case 'setClock':
      return device.setClockSkew(step.skewMs);
  }
}

/** Runs the steps, and then syncs every device on a good network. */
export async function runSchedule<Edit>(
  simulation: Simulation<Edit>,
  { initialSkewsMs, steps }: Schedule<Edit>,
): Promise<void> {
  const { devices } = simulation;
  for (const [deviceIndex, device] of devices.entries()) {
    device.setClockSkew(initialSkewsMs[deviceIndex] ?? 0);
    await device.runSync();
  }
  for (const step of steps) {
    advanceTime();
    const device = devices[step.deviceIndex];
    if (device) await runStep(simulation, device, step);
  }
  await syncUntilConverged(devices);
}
