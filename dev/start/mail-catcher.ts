import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { startTestMailbox, type TestMailbox } from '../../server/test/test-mailbox';

/** Receives mail on loopback, prints each subject, which holds any sign-in code, and saves the attachments. */
export function startMailCatcher(outputDirectory: string): Promise<TestMailbox> {
  return startTestMailbox(({ recipients, subject, attachments }) => {
    console.log(`[mail] To ${recipients.join(', ')}: ${subject}`);
    mkdirSync(outputDirectory, { recursive: true });
    for (const { filename = 'attachment', content } of attachments) {
      const filePath = path.join(outputDirectory, path.basename(filename));
      writeFileSync(filePath, content);
      console.log(`[mail] Saved ${filePath}`);
    }
  });
}
