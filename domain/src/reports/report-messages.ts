import { formatDayAndMonth, formatMonth } from '../format';
import type { Language } from '../records';
import { REPORT_TEXTS } from './document/report-texts';
import type { ReportIssue } from './report-issues';
import type { SendRefusal } from './send-refusal';

/** The limit for the PDF and the CSV together. In base64 they stay under the 25 MB that common mail servers accept. */
export const MAX_MAIL_ATTACHMENT_MB = 15;

type SendErrorCode =
  | SendRefusal
  | 'receipt_not_uploaded'
  | 'report_too_large'
  | 'send_in_progress'
  | 'rate_limited'
  | 'mail_failed'
  | 'recipient_rejected'
  | 'delivery_uncertain'
  | 'pdf_failed';

type IssueMessageKey = ReportIssue['code'] | 'drafts_left_out_one' | 'older_unclaimed_trips_one';

const ISSUE_MESSAGES: Record<Language, Record<IssueMessageKey, string>> = {
  en: {
    missing_name: 'Your name is missing',
    missing_address: 'Your home address is missing',
    missing_recipient: 'The report needs a recipient',
    missing_purpose: 'A trip on {day} has no purpose',
    unknown_place: 'A trip on {day} has an unknown place',
    unnamed_passenger: 'A passenger on {day} has no name',
    blank_amount: '{expense} on {day} has no amount',
    missing_receipt: '{expense} on {day} has no receipt',
    open_suggestions: 'A trip on {day} has open suggestions',
    overlapping_trip: 'A trip on {day} overlaps another in time',
    duplicate_drive: 'A trip on {day} is logged at the same time as another. Shorten or delete one of them',
    drive_already_claimed:
      'A trip on {day} overlaps one in another report. Change the trip, or correct that report first',
    drafts_left_out_one: '1 incomplete trip is left out',
    drafts_left_out: '{count} incomplete trips are left out',
    older_unclaimed_trips_one: '1 trip from {month} is not reported',
    older_unclaimed_trips: '{count} older trips are not reported, the first in {month}',
  },
  nb: {
    missing_name: 'Navnet ditt mangler',
    missing_address: 'Hjemmeadressen din mangler',
    missing_recipient: 'Rapporten trenger en mottaker',
    missing_purpose: 'En tur {day} mangler formål',
    unknown_place: 'En tur {day} har et ukjent sted',
    unnamed_passenger: 'En passasjer {day} mangler navn',
    blank_amount: '{expense} {day} mangler beløp',
    missing_receipt: '{expense} {day} mangler kvittering',
    open_suggestions: 'En tur {day} har ubesvarte forslag',
    overlapping_trip: 'En tur {day} overlapper med en annen i tid',
    duplicate_drive: 'En tur {day} er ført samtidig med en annen. Kort ned eller slett en av dem',
    drive_already_claimed:
      'En tur {day} overlapper med en tur i en annen rapport. Endre turen, eller korriger den rapporten først',
    drafts_left_out_one: '1 ufullstendig tur er ikke med',
    drafts_left_out: '{count} ufullstendige turer er ikke med',
    older_unclaimed_trips_one: '1 tur fra {month} er ikke rapportert',
    older_unclaimed_trips: '{count} eldre turer er ikke rapportert, den første i {month}',
  },
};

const SEND_ERROR_MESSAGES: Record<Language, Record<SendErrorCode, string>> = {
  en: {
    report_stale: 'Something has changed since this report was generated. Generate it again.',
    trips_already_claimed: 'Another report already holds some of these trips. Generate a new report for the rest.',
    receipt_not_uploaded:
      'A receipt is not uploaded yet. Open Veilogg on the phone that took the photo, then try again.',
    report_too_large: `The files are larger than the ${MAX_MAIL_ATTACHMENT_MB} MB that an e-mail can hold. Share the PDF another way, or report a shorter period.`,
    send_in_progress: 'A report is being sent right now. Wait a moment, then try again.',
    rate_limited:
      'You have reached the daily limit for report e-mails. Try again tomorrow, or send the files yourself.',
    mail_failed: 'The mail server did not take the e-mail. Nothing was sent. Try again later.',
    recipient_rejected: "The mail server refused the recipient's address. Nothing was sent. Check the address.",
    delivery_uncertain:
      'The e-mail may have gone out, but the mail server did not confirm it. Ask the recipient before you send it again.',
    pdf_failed: 'The PDF could not be made. Nothing was sent. Try again.',
  },
  nb: {
    report_stale: 'Noe er endret etter at rapporten ble laget. Lag den på nytt.',
    trips_already_claimed: 'Noen av turene er allerede med i en annen rapport. Lag en ny rapport for resten.',
    receipt_not_uploaded:
      'En kvittering er ikke lastet opp ennå. Åpne Veilogg på telefonen som tok bildet, og prøv igjen.',
    report_too_large: `Filene er større enn de ${MAX_MAIL_ATTACHMENT_MB} MB en e-post har plass til. Del PDF-en på en annen måte, eller velg en kortere periode.`,
    send_in_progress: 'En rapport sendes akkurat nå. Vent litt, og prøv igjen.',
    rate_limited: 'Du har nådd dagens grense for rapporter på e-post. Prøv igjen i morgen, eller send filene selv.',
    mail_failed: 'E-postserveren tok ikke imot e-posten. Ingenting er sendt. Prøv igjen senere.',
    recipient_rejected: 'E-postserveren avviste mottakerens adresse. Ingenting er sendt. Kontroller adressen.',
    delivery_uncertain:
      'E-posten kan ha blitt sendt, men e-postserveren bekreftet det ikke. Spør mottakeren før du sender den på nytt.',
    pdf_failed: 'PDF-en kunne ikke lages. Ingenting er sendt. Prøv igjen.',
  },
};

export function describeReportIssue(issue: ReportIssue, language: Language): string {
  const key: IssueMessageKey = 'count' in issue && issue.count === 1 ? `${issue.code}_one` : issue.code;
  const message = ISSUE_MESSAGES[language][key];
  if (!('date' in issue)) return message;
  return message
    .replace('{day}', formatDayAndMonth(issue.date, language))
    .replace('{month}', formatMonth(issue.date, language))
    .replace('{count}', 'count' in issue ? String(issue.count) : '')
    .replace('{expense}', 'expenseKind' in issue ? REPORT_TEXTS[language].payrollKinds[issue.expenseKind] : '');
}

/** True for a problem `code` that `describeSendError` explains. */
export function isSendErrorCode(code: string): code is SendErrorCode {
  return Object.hasOwn(SEND_ERROR_MESSAGES.en, code);
}

export function describeSendError(code: SendErrorCode, language: Language): string {
  return SEND_ERROR_MESSAGES[language][code];
}
