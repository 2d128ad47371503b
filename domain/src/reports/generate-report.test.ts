import { describe, expect, it } from 'vitest';
import { buildRecipient, buildTrip } from '../../test/builders';
import { buildClaim, buildMayTrips, buildReportSource } from '../../test/report-builders';
import { listReplacedReports } from './generate-report';
import { resolvePushedReport } from './report-record';

const source = buildReportSource();
const claim = buildClaim(source);

describe('generateReport', () => {
  it("names the profile's employer in a report to an accountant", () => {
    const recipients = [buildRecipient({ kind: 'accountant', name: 'Eksempel Regnskap AS' })];

    expect(buildClaim({ ...source, recipients }).snapshot.employerName).toBe('Eksempel AS');
  });

  it('throws for a preview with a blocker', () => {
    expect(() => buildClaim({ ...source, trips: [buildTrip({ endAddress: '' })] })).toThrow('blockers');
  });
});

describe('listReplacedReports', () => {
  it('lists an unsent claim with a shared trip', () => {
    expect(listReplacedReports(buildClaim(source), [claim, buildClaim()])).toEqual([claim]);
  });

  it('does not list a claim that may have been mailed', () => {
    expect(listReplacedReports(buildClaim(source), [{ ...claim, isDeliveryUncertain: true }])).toEqual([]);
  });
});

describe('resolvePushedReport', () => {
  it('recomputes the total and resets the status of a new report', () => {
    expect(resolvePushedReport({ ...claim, totalNok: 9999, status: 'sent' }, undefined)).toMatchObject({
      totalNok: 44.8,
      status: 'generated',
    });
  });

  it('takes only isDiscarded for a stored report', () => {
    expect(resolvePushedReport({ ...buildClaim(), isDiscarded: true }, claim)).toEqual({ ...claim, isDiscarded: true });
  });

  it.each([true, false])('discards an uncertain delivery only if the client has seen it: %s', (isDeliveryUncertain) => {
    const pushedReport = { ...claim, isDiscarded: true, isDeliveryUncertain };

    expect(resolvePushedReport(pushedReport, { ...claim, isDeliveryUncertain: true }).isDiscarded).toBe(
      isDeliveryUncertain,
    );
  });

  it('does not discard a sent report', () => {
    expect(resolvePushedReport({ ...claim, isDiscarded: true }, { ...claim, status: 'sent' }).isDiscarded).toBe(false);
  });
});

it('names the chosen employer, of two', () => {
  const recipients = [buildRecipient(), buildRecipient({ name: 'Bijobb AS' })];
  const { snapshot } = buildClaim(buildReportSource({ recipients }), { recipientId: recipients[1].id });
  expect(snapshot).toMatchObject({ employerName: 'Bijobb AS', recipient: { name: 'Bijobb AS' } });
});

it('replaces an unsent claim that shares only one of its trips', () => {
  const twoTripSource = buildReportSource({ trips: buildMayTrips(2) });
  const fullClaim = buildClaim(twoTripSource);
  const partialClaim = buildClaim(twoTripSource, { excludedTripIds: [twoTripSource.trips[0].id] });
  expect(listReplacedReports(partialClaim, [fullClaim, partialClaim])).toEqual([fullClaim]);
});
