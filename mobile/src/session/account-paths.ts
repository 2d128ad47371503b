import type { UserIdentity } from '../preferences/preferences';

export function getDatabaseFileName({ userId }: UserIdentity): string {
  return `account-${userId}.db`;
}

/** Every file of a user is stored under this directory, so that erasing the account removes it. */
export function getAccountDirectory({ userId }: UserIdentity): string {
  return `accounts/${userId}`;
}

export function getReceiptPath(user: UserIdentity, receiptUri: string): string {
  return `${getAccountDirectory(user)}/receipts/${receiptUri}`;
}
