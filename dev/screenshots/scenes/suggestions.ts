import { type ChangeSet, type Suggestion, tagRecords } from '@veilogg/domain/records';
import { buildSuggestion } from '@veilogg/domain/test/builders';
import { buildRecordedTrip } from '@veilogg/domain/test/recorded-trip';
import type { Phone, Scene } from '../scene';

const PURPOSE = 'Befaring på anlegget';

/** Two tolls under one hour rule, an uncertain toll and passengers. */
function buildTripWithSuggestions(): ChangeSet {
  const { trip, points } = buildRecordedTrip([{ driveKm: 12 }], {
    startedAt: '2026-06-10T08:00:00.000Z',
    purpose: PURPOSE,
  });
  function passAt(fraction: number): Partial<Suggestion> {
    const point = points[Math.floor(points.length * fraction)];
    return point ? { lat: point.lat, lng: point.lng, passedAt: new Date(point.timestampMs).toISOString() } : {};
  }
  const withoutPassage = { tollPointId: null, passedAt: null, lat: null, lng: null, estimatedNok: null };
  const suggestions: Partial<Suggestion>[] = [
    { ...passAt(0.2), tollPointId: 'demo-north', label: 'Ring Nord' },
    { ...passAt(0.5), tollPointId: 'demo-west', label: 'Ring Vest' },
    { ...passAt(0.8), tollPointId: 'demo-border', label: 'Påkjøring til Eksempeltunnelen fra sør', isUncertain: true },
    { ...withoutPassage, kind: 'passenger', label: 'Passasjer En', passengerNames: ['Passasjer En'] },
  ];
  const records = suggestions.map((overrides) => buildSuggestion({ ...overrides, tripId: trip.id }));
  return {
    upserts: [...tagRecords('trip', [trip]), ...tagRecords('suggestion', records)],
    tracks: [{ tripId: trip.id, trackVersion: trip.trackVersion ?? '', points }],
  };
}

async function capturePanel(phone: Phone, screenName: string): Promise<void> {
  const heading = phone.page.getByRole('heading', { name: phone.texts.suggestions.title });
  await heading.evaluate((element) => element.parentElement?.scrollIntoView());
  await phone.captureScreen(screenName);
}

export const SCENES: Scene[] = [
  {
    name: 'suggestions-tolls',
    async run(phone) {
      await phone.pressControl(phone.texts.common.tabs.Logbook);
      await phone.page.evaluate((changeSet) => {
        window.preview.server?.state.accounts.forEach((account) => account.pushChanges(changeSet));
        window.preview.services.appState.enterForeground();
      }, buildTripWithSuggestions());
      await phone.pressText(PURPOSE);
      await phone.captureScreen('suggestion-markers');
      await capturePanel(phone, 'suggestions');
      await phone.pressControl(phone.texts.suggestions.acceptCertain);
      await phone.waitForText(phone.texts.suggestions.askAmount);
      await capturePanel(phone, 'suggestions-accepted');
      await phone.pressControl(/, .*Ring Vest/);
      await phone.captureScreen('price-hints');
    },
  },
  {
    name: 'suggestions-ferry',
    async run(phone) {
      await phone.pressControl('Start');
      await phone.getControl(/^Stopp?$/).waitFor();
      await phone.page.evaluate(() => window.preview.controls.driveRoute('shipyard'));
      await phone.pressControl(/^Stopp?$/);
      await capturePanel(phone, 'ferry-suggestion');
    },
  },
];
