import type { Trip } from '@veilogg/domain/records';
import { type CutPoint, listCutPoints, splitTrip, trimTrip } from '@veilogg/domain/trips';
import { v4 as createUuid } from 'uuid';
import { commitChanges } from '../../../database/commit-changes';
import { getRateTables, listRecords } from '../../../database/record.queries';
import type { Account } from '../../../session/account.types';
import { loadTrack } from '../../sync/services/track.service';
import { getTripWithSameTrack } from './trip.queries';

const CUT_RULES = { split: splitTrip, trim: trimTrip };

export type CutMode = keyof typeof CUT_RULES;

export interface CutChoice {
  cut: CutPoint;
  movedExpenseIds: string[];
}

export async function cutTrip(account: Account, trip: Trip, mode: CutMode, choice: CutChoice): Promise<void> {
  const { pointIndex } = choice.cut;
  const points = await loadTrack(account, trip);
  await commitChanges(account, async (transaction) => {
    const aggregate = await getTripWithSameTrack(transaction, trip);
    const cut = listCutPoints(aggregate, points).find((cutPoint) => cutPoint.pointIndex === pointIndex);
    if (!cut) throw new Error(`Trip ${trip.id} has no cut point with pointIndex ${pointIndex}.`);
    const favourites = await listRecords(transaction, 'favourite');
    const rateTables = await getRateTables(transaction);
    return CUT_RULES[mode]({ ...choice, aggregate, points, cut, favourites, rateTables, createId: createUuid });
  });
}
