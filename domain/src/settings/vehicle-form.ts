import { normaliseLine, normaliseRegNo } from '../format';
import { type ChangeSet, type SyncedRecord, tagRecords, UNSAVED, type Vehicle } from '../records';
import { validateVehicle } from '../validation';
import type { FormResult } from './form-result';

export type VehicleFormValues = Omit<Vehicle, keyof SyncedRecord | 'isArchived'>;

export function createVehicle(id: string): Vehicle {
  return { id, updatedAt: UNSAVED, regNo: '', label: '', isDefault: false, isArchived: false };
}

export function toVehicleFormValues({ id, updatedAt, isArchived, ...values }: Vehicle): VehicleFormValues {
  return values;
}

export function applyVehicleForm(vehicle: Vehicle, values: VehicleFormValues): FormResult<Vehicle> {
  const record: Vehicle = {
    ...vehicle,
    regNo: normaliseRegNo(values.regNo),
    label: normaliseLine(values.label),
    isDefault: values.isDefault,
  };
  return { record, issues: validateVehicle(record) };
}

/** Puts the default vehicle first. Edits on two devices can leave none or several marked; `regNo` then decides. */
function sortVehicles(vehicles: Vehicle[]): Vehicle[] {
  return [...vehicles].sort((a, b) => Number(b.isDefault) - Number(a.isDefault) || (a.regNo < b.regNo ? -1 : 1));
}

/** Lists the default vehicle first. An archived vehicle is listed only if its id is `selectedId`. */
export function listVehicleChoices(vehicles: Vehicle[], selectedId?: string | null): Vehicle[] {
  return sortVehicles(vehicles.filter(({ id, isArchived }) => !isArchived || id === selectedId));
}

export function findDefaultVehicle(vehicles: Vehicle[]): Vehicle | undefined {
  return listVehicleChoices(vehicles)[0];
}

/** Returns the vehicles whose `isDefault` must change for only `defaultVehicle` to have it. */
function moveDefault(vehicles: Vehicle[], defaultVehicle: Vehicle | undefined): Vehicle[] {
  return vehicles
    .filter((vehicle) => vehicle.isDefault !== (vehicle.id === defaultVehicle?.id))
    .map((vehicle) => ({ ...vehicle, isDefault: !vehicle.isDefault }));
}

/** Leaves exactly one default vehicle. */
export function saveVehicle(vehicle: Vehicle, storedVehicles: Vehicle[]): ChangeSet {
  const otherVehicles = listVehicleChoices(storedVehicles).filter(({ id }) => id !== vehicle.id);
  const isDefault = vehicle.isDefault || otherVehicles.length === 0;
  const defaultVehicle = isDefault ? vehicle : findDefaultVehicle(otherVehicles);
  return { upserts: tagRecords('vehicle', [{ ...vehicle, isDefault }, ...moveDefault(otherVehicles, defaultVehicle)]) };
}

/** Archives the vehicle. Leaves exactly one default vehicle, unless none remains. */
export function deleteVehicle(vehicleId: string, storedVehicles: Vehicle[]): ChangeSet {
  const otherVehicles = storedVehicles.filter(({ id }) => id !== vehicleId);
  const archivedVehicles = storedVehicles
    .filter(({ id }) => id === vehicleId)
    .map((vehicle) => ({ ...vehicle, isDefault: false, isArchived: true }));
  const changedVehicles = [...archivedVehicles, ...moveDefault(otherVehicles, findDefaultVehicle(otherVehicles))];
  return { upserts: tagRecords('vehicle', changedVehicles) };
}
