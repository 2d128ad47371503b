import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { ParsedMail } from 'mailparser';

/** Prints the recipient and the subject, which holds any sign-in code, and saves the attachments. */
export async function saveMail(mail: ParsedMail, outputDirectory: string): Promise<void> {
  const recipients = [mail.to ?? []].flat().map((address) => address.text);
  console.log(`[mail] To ${recipients.join(', ')}: ${mail.subject}`);
  await mkdir(outputDirectory, { recursive: true });
  for (const { filename = 'attachment', content } of mail.attachments) {
    const filePath = path.join(outputDirectory, path.basename(filename));
    await writeFile(filePath, content);
    console.log(`[mail] Saved ${filePath}`);
  }
}
