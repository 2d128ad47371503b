import type { CalendarDate, SyncedRecord } from './synced-record';

/** One per account; `id` equals the user's id. */
export interface Profile extends SyncedRecord {
  displayName: string;
  postalAddress: string;
  employeeNumber: string;
  /** Printed on a report whose recipient is an accountant. */
  employerName: string;
}

export interface Vehicle extends SyncedRecord {
  regNo: string;
  label: string;
  isDefault: boolean;
  /** True after the driver deletes the vehicle. The record stays, so that its trips keep their registration number. */
  isArchived: boolean;
}

export const RECIPIENT_KINDS = ['employer', 'accountant'] as const;

export interface Recipient extends SyncedRecord {
  name: string;
  email: string;
  kind: (typeof RECIPIENT_KINDS)[number];
}

export const FAVOURITE_KINDS = ['place', 'customer'] as const;

export interface Favourite extends SyncedRecord {
  name: string;
  kind: (typeof FAVOURITE_KINDS)[number];
  address: string;
  /** Null for a typed address that no search has located. */
  lat: number | null;
  lng: number | null;
  defaultPurpose: string;
}

/** What the employer pays from `validFrom`, in place of the rate table's figures. */
export interface AgreedRate extends SyncedRecord {
  validFrom: CalendarDate;
  perKmNok: number;
  passengerPerKmNok: number;
}
