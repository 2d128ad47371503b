import { Readable } from 'node:stream';
import { normaliseLine } from '@veilogg/domain/format';
import type { Report } from '@veilogg/domain/records';
import { composeReportMail, getReportFileName, REPORT_MEDIA_TYPES } from '@veilogg/domain/reports';
import { TimeoutError } from 'p-timeout';
import { z } from 'zod';
import type { AppContext } from '../../context';
import { ProblemError } from '../../http/problem';
import type { ReportFiles } from './report-file.queries';

/** Nodemailer's error for a negative reply of the SMTP server. */
const smtpReplySchema = z.object({ responseCode: z.number().min(400), command: z.string().optional() });

function toMailProblem(cause: unknown, wasMessageRead: boolean): ProblemError {
  const reply = smtpReplySchema.safeParse(cause).data;
  if (reply?.command === 'RCPT TO' && reply.responseCode >= 500) {
    return new ProblemError(502, 'recipient_rejected', 'The SMTP server rejected the recipient.', { cause });
  }
  // After a `TimeoutError` the transfer continues in the background.
  if (cause instanceof TimeoutError || (wasMessageRead && !reply)) {
    return new ProblemError(504, 'delivery_uncertain', 'The SMTP server did not confirm the message.', { cause });
  }
  return new ProblemError(502, 'mail_failed', 'The SMTP server did not accept the message.', { cause });
}

function toMailAddress({ name, email }: { name: string; email: string }): { name: string; address: string } {
  return { name: normaliseLine(name), address: email };
}

/** Every attempt uses the same Message-ID, so that the recipient's mail system can drop a duplicate. */
function createMessageId(report: Report, mailFrom: string): string {
  const senderDomain = mailFrom.replace(/^.*@|[>\s]+$/g, '');
  return `<report-${report.id}@${senderDomain}>`;
}

/** Returns null when the SMTP server has accepted the mail, and the problem otherwise. */
export async function submitReportMail(
  { config, mailer }: AppContext,
  report: Report,
  files: ReportFiles,
): Promise<ProblemError | null> {
  // The last attachment is a stream. While it is unread, the SMTP server cannot have the whole message.
  const csvStream = Readable.from(files.csv);
  try {
    await mailer.sendMail({
      ...composeReportMail(report),
      messageId: createMessageId(report, config.MAIL_FROM),
      to: toMailAddress(report.snapshot.recipient),
      replyTo: toMailAddress(report.snapshot.claimant),
      attachments: [
        { filename: getReportFileName(report, 'pdf'), contentType: REPORT_MEDIA_TYPES.pdf, content: files.pdf },
        {
          filename: getReportFileName(report, 'csv'),
          contentType: `${REPORT_MEDIA_TYPES.csv}; charset=utf-8`,
          content: csvStream,
        },
      ],
    });
    return null;
  } catch (error) {
    return toMailProblem(error, csvStream.readableDidRead);
  }
}
