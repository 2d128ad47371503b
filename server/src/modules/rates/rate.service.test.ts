import { BUNDLED_RATE } from '@veilogg/domain/allowance';
import { tagRecords } from '@veilogg/domain/records';
import { buildTrip } from '@veilogg/domain/test/builders';
import { expect, it } from 'vitest';
import { createFullAccount } from '../../../test/full-account';
import { useTestServer } from '../../../test/use-test-server';
import { saveRate } from './rate.service';

const server = await useTestServer();

it('reprices only the unclaimed trips from validFrom on, and keeps their stamps', async () => {
  const { account } = await createFullAccount(server);
  const mayTrip = buildTrip();
  await account.seedRecords({
    upserts: tagRecords('trip', [mayTrip, buildTrip({ startedAt: '2026-04-30T06:00:00.000Z' })]),
  });
  const { cursor } = await account.pullChanges();
  const { id, ...rate } = BUNDLED_RATE;

  await saveRate(server.context.database, { ...rate, validFrom: '2026-05-01', perKmNok: 5.3 });

  expect(await account.pullChanges(cursor)).toMatchObject({
    changes: [{ record: { id: mayTrip.id, amountNok: 53, updatedAt: mayTrip.updatedAt } }],
    rates: [{ perKmNok: 4.48 }, { perKmNok: 5.3 }],
  });
});
