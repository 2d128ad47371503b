import { describe, expect, it } from 'vitest';
import {
  buildExpense,
  buildFavourite,
  buildSuggestion,
  buildTrip,
  createTestId,
  RATE_TABLES,
} from '../../test/builders';
import { buildDraft, REVERSED_ROUTE } from '../../test/proposal-fixtures';
import { answerGroup, saveConfirmations } from './confirm-groups';
import { formatGroupDates, formatGroupRoute } from './proposal-texts';
import { listReviewGroups } from './review-groups';
import { undoConfirmations } from './undo-confirmations';

const EARLIER_TRIP = buildTrip();
const DRAFT = buildDraft();
const TOLL = buildSuggestion({ tripId: DRAFT.id, passedAt: '2026-05-12T06:05:00.000Z' });

function listGroups(history) {
  const records = { trips: [EARLIER_TRIP, DRAFT], expenses: [], suggestions: [TOLL], ...history };
  return listReviewGroups('2026-05', records, { favourites: [], tollPoints: [] });
}

function answerFirstGroup(history = {}, edits = {}) {
  return answerGroup(listGroups(history)[0], edits, RATE_TABLES);
}

describe('listReviewGroups', () => {
  it('puts both directions of a route in one group', () => {
    const returnDraft = buildDraft({ ...REVERSED_ROUTE, startedAt: '2026-05-12T10:00:00.000Z' });
    const groups = listGroups({ trips: [EARLIER_TRIP, DRAFT, returnDraft] });
    expect(groups.map((group) => formatGroupRoute(group, [buildFavourite()], 'en'))).toEqual([
      'Storgata 1, Oslo ⇄ Eksempel Bygg AS',
    ]);
  });

  it('lists a trip without a proposal apart from its route, and first', () => {
    const longDraft = buildDraft({ distanceKm: 30, startedAt: '2026-05-13T06:00:00.000Z' });
    expect(listGroups({ trips: [EARLIER_TRIP, DRAFT, longDraft] }).map(({ id }) => id)).toEqual([
      longDraft.id,
      DRAFT.id,
    ]);
  });

  it('omits the drafts of other months', () => {
    expect(listGroups({ trips: [buildDraft({ startedAt: '2026-04-30T21:30:00.000Z' })] })).toEqual([]);
  });
});

describe('answerGroup', () => {
  it('adds a toll at its list price', () => {
    expect(answerFirstGroup().totals).toMatchObject({ allowanceNok: 44.8, expensesNok: 38 });
  });

  it('gives a toll only to the trip that passed it', () => {
    const laterDraft = buildDraft({ startedAt: '2026-05-13T06:00:00.000Z' });
    const { confirmations } = answerFirstGroup({ trips: [EARLIER_TRIP, DRAFT, laterDraft] });
    expect(confirmations.map(({ createdExpenses }) => createdExpenses.length)).toEqual([1, 0]);
  });

  it("keeps the draft's own passengers over the proposed ones", () => {
    const trips = [
      buildTrip({ passengerCount: 1, passengerNames: ['Passasjer En'] }),
      buildDraft({ passengerCount: 1, passengerNames: ['Passasjer To'] }),
    ];
    expect(answerFirstGroup({ trips }).confirmations[0].trip.passengerNames).toEqual(['Passasjer To']);
  });

  it('adds a toll at the price last paid', () => {
    const expenses = [
      buildExpense({
        tripId: EARLIER_TRIP.id,
        kind: 'toll',
        amountNok: 30.4,
        tollPointId: 't1',
        passedAt: '2026-05-04T06:05:00.000Z',
      }),
    ];
    expect(answerFirstGroup({ expenses }).totals.expensesNok).toBe(30.4);
  });

  it.each([
    ['an uncertain toll', { isUncertain: true }],
    ['a toll without a price', { estimatedNok: null }],
    ['passengers who are not proposed', { kind: 'passenger', tollPointId: null, passengerNames: ['Passasjer En'] }],
  ])('leaves %s open', (_description, overrides) => {
    expect(answerFirstGroup({ suggestions: [{ ...TOLL, ...overrides }] }).confirmations[0].acceptedSuggestions).toEqual(
      [],
    );
  });

  it('claims nothing when the answer is private', () => {
    const { confirmations } = answerFirstGroup({}, { type: 'private' });
    expect(saveConfirmations(confirmations).upserts).toMatchObject([
      { kind: 'trip', record: { state: 'complete', amountNok: 0 } },
    ]);
  });

  it.each([
    ['', false],
    ['  ', false],
    ['x'.repeat(201), false],
    ['Befaring', true],
  ])('with no proposal and the purpose %j, isReady is %s', (purpose, isReady) => {
    expect(answerFirstGroup({ trips: [DRAFT] }, { purpose }).isReady).toBe(isReady);
  });
});

describe('undoConfirmations', () => {
  const { confirmations } = answerFirstGroup();
  const [{ trip, createdExpenses }] = confirmations;

  it('restores the draft and replaces the expense with an open suggestion', () => {
    const savedTrip = { ...trip, updatedAt: '2026-06-01T08:00:00.000Z' };
    expect(undoConfirmations(confirmations, [savedTrip], () => 'new-id')).toEqual({
      upserts: [
        { kind: 'trip', record: DRAFT },
        { kind: 'suggestion', record: { ...TOLL, id: 'new-id' } },
      ],
      deletions: [
        { kind: 'suggestion', id: TOLL.id },
        { kind: 'expense', id: createdExpenses[0].id },
      ],
    });
  });

  it('skips a trip that was deleted since', () => {
    expect(undoConfirmations(confirmations, [], createTestId)).toEqual({ upserts: [], deletions: [] });
  });

  it('skips a trip that was reported since', () => {
    const reportedTrip = { ...trip, state: 'reported', reportId: createTestId() };
    expect(undoConfirmations(confirmations, [reportedTrip], createTestId)).toEqual({ upserts: [], deletions: [] });
  });
});

describe('formatGroupDates', () => {
  it.each([
    ['2026-05-12T10:00:00.000Z', '12 May'],
    ['2026-05-19T10:00:00.000Z', '12 May – 19 May'],
  ])('describes a group whose last trip starts at %s', (startedAt, expectedText) => {
    const [group] = listGroups({ trips: [DRAFT, buildDraft({ startedAt })] });
    expect(formatGroupDates(group, 'en')).toBe(expectedText);
  });
});
