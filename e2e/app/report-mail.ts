import { extractPageTexts } from '../../server/test/report-account';
import type { TestServer } from '../../server/test/test-server';
import { expect } from '../fixtures';

export async function readReportMail(server: TestServer, recipient: string, mailIndex = 0) {
  await expect.poll(() => server.mailbox.listMails(recipient)).toHaveLength(mailIndex + 1);
  const { attachments } = server.mailbox.listMails(recipient)[mailIndex];
  const getContent = (extension: string) => attachments.find(({ filename }) => filename.endsWith(extension)).content;
  const pdfText = (await extractPageTexts(getContent('.pdf'))).join('\n');
  return { pdfText, csvText: getContent('.csv').toString() };
}
