import type { Language } from '@veilogg/domain/records';

export const CODE_LIFETIME_MINUTES = 10;

export function composeCodeMail(code: string, language: Language): { subject: string; text: string } {
  if (language === 'en') {
    return {
      subject: `${code} is your Veilogg code`,
      text: `Your Veilogg code is ${code}.\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.\nIf you did not ask for a code, you can ignore this e-mail.\n`,
    };
  }
  return {
    subject: `${code} er koden din til Veilogg`,
    text: `Koden din til Veilogg er ${code}.\n\nDen er gyldig i ${CODE_LIFETIME_MINUTES} minutter. Ikke del den med noen.\nHar du ikke bedt om en kode, kan du se bort fra denne e-posten.\n`,
  };
}
