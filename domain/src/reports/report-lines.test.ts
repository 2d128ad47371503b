import { expect, it } from 'vitest';
import { buildFavourite, buildTrip, buildVehicle } from '../../test/builders';
import { buildMayTrips, buildReportSource } from '../../test/report-builders';
import { buildReportLines } from './report-lines';

it('orders the lines by their start', () => {
  const trips = buildMayTrips(3);
  const lines = buildReportLines([trips[1], trips[2], trips[0]], buildReportSource());
  expect(lines.map(({ tripId }) => tripId)).toEqual(trips.map(({ id }) => id));
});

it("names the trip's own vehicle", () => {
  const vehicles = [buildVehicle(), buildVehicle({ regNo: 'EL54321' })];
  const [line] = buildReportLines([buildTrip({ vehicleId: vehicles[1].id })], buildReportSource({ vehicles }));
  expect(line.vehicleRegNo).toBe('EL54321');
});

it("names the trip's own favourite", () => {
  const favourites = [buildFavourite(), buildFavourite({ name: 'Lageret' })];
  const [line] = buildReportLines([buildTrip({ favouriteId: favourites[1].id })], buildReportSource({ favourites }));
  expect(line.favouriteName).toBe('Lageret');
});

it('names only the passengers that are claimed for', () => {
  const trip = buildTrip({ passengerCount: 1, passengerNames: [' ', 'Passasjer En', 'Passasjer To'] });
  expect(buildReportLines([trip], buildReportSource())[0].passengerNames).toEqual(['Passasjer En']);
});
