import type { Language } from '@veilogg/domain/records';

/** Each label is in its own language, so that a user can find it whatever the current one is. */
export const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: 'nb', label: 'Norsk' },
  { value: 'en', label: 'English' },
];
