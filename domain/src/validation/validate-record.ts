import type {
  AgreedRate,
  Expense,
  Favourite,
  Profile,
  Recipient,
  Report,
  Suggestion,
  TaggedRecord,
  Vehicle,
} from '../records';
import {
  checkDate,
  checkEach,
  checkEmail,
  checkRange,
  checkRequiredText,
  checkText,
  collectIssues,
  type ValidationIssue,
} from './field-checks';
import { LIMITS } from './limits';
import { validateTrip } from './validate-trip';

export function validateProfile(profile: Profile): ValidationIssue[] {
  return collectIssues({
    displayName: checkRequiredText(profile.displayName, LIMITS.maxNameLength),
    postalAddress: checkText(profile.postalAddress, LIMITS.maxAddressLength),
    employeeNumber: checkText(profile.employeeNumber, LIMITS.maxNameLength),
    employerName: checkText(profile.employerName, LIMITS.maxNameLength),
  });
}

export function validateVehicle(vehicle: Vehicle): ValidationIssue[] {
  return collectIssues({
    regNo: checkRequiredText(vehicle.regNo, LIMITS.maxRegNoLength),
    label: checkText(vehicle.label, LIMITS.maxNameLength),
  });
}

export function validateRecipient(recipient: Recipient): ValidationIssue[] {
  return collectIssues({
    name: checkRequiredText(recipient.name, LIMITS.maxNameLength),
    email: checkEmail(recipient.email),
  });
}

export function validateFavourite(favourite: Favourite): ValidationIssue[] {
  return collectIssues({
    name: checkRequiredText(favourite.name, LIMITS.maxNameLength),
    address: checkRequiredText(favourite.address, LIMITS.maxAddressLength),
    defaultPurpose: checkText(favourite.defaultPurpose, LIMITS.maxPurposeLength),
  });
}

export function validateAgreedRate(agreedRate: AgreedRate): ValidationIssue[] {
  return collectIssues({
    validFrom: checkDate(agreedRate.validFrom),
    perKmNok: checkRange(agreedRate.perKmNok, 0, LIMITS.maxRateNok),
    passengerPerKmNok: checkRange(agreedRate.passengerPerKmNok, 0, LIMITS.maxRateNok),
  });
}

export function validateExpense(expense: Expense): ValidationIssue[] {
  return collectIssues({
    amountNok: checkRange(expense.amountNok, 0, LIMITS.maxAmountNok),
    date: checkDate(expense.date),
    note: checkText(expense.note, LIMITS.maxNoteLength),
  });
}

function validateSuggestion(suggestion: Suggestion): ValidationIssue[] {
  return collectIssues({
    label: checkText(suggestion.label, LIMITS.maxNoteLength),
    estimatedNok: checkRange(suggestion.estimatedNok, 0, LIMITS.maxAmountNok),
    ferryKm: checkRange(suggestion.ferryKm, 0, LIMITS.maxDistanceKm),
    passengerNames: checkEach(suggestion.passengerNames, (name) => checkText(name, LIMITS.maxNameLength)),
  });
}

function validateReport(report: Report): ValidationIssue[] {
  return collectIssues({
    periodFrom: checkDate(report.periodFrom),
    periodTo: report.periodTo < report.periodFrom ? { code: 'end_before_start' } : checkDate(report.periodTo),
  });
}

export function validateRecord({ kind, record }: TaggedRecord): ValidationIssue[] {
  switch (kind) {
    case 'profile':
      return validateProfile(record);
    case 'vehicle':
      return validateVehicle(record);
    case 'recipient':
      return validateRecipient(record);
    case 'favourite':
      return validateFavourite(record);
    case 'agreedRate':
      return validateAgreedRate(record);
    case 'trip':
      return validateTrip(record);
    case 'suggestion':
      return validateSuggestion(record);
    case 'expense':
      return validateExpense(record);
    case 'report':
      return validateReport(record);
  }
}
