import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

/** `refuse` rejects the recipient; `hang` never greets; `hangAfterData` keeps the mail and never acknowledges it. */
type SmtpBehaviour = 'accept' | 'refuse' | 'hang' | 'hangAfterData';

export type ReceivedMail = ParsedMail & { recipients: string[] };

export interface TestMailbox {
  url: string;
  mails: ReceivedMail[];
  setBehaviour(behaviour: SmtpBehaviour): void;
  listMails(recipient: string): ReceivedMail[];
  /** Returns the code in the latest mail to `recipient`. */
  getCode(recipient: string): string;
  close(): Promise<void>;
}

/** Starts an SMTP server on loopback. */
export async function startTestMailbox(onMail?: (mail: ReceivedMail) => void): Promise<TestMailbox> {
  const mails: ReceivedMail[] = [];
  let behaviour: SmtpBehaviour = 'accept';

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect(_session, callback) {
      if (behaviour !== 'hang') callback();
    },
    onRcptTo(_address, _session, callback) {
      callback(behaviour === 'refuse' ? new Error('Recipient refused') : null);
    },
    onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then((mail) => {
        const receivedMail = { ...mail, recipients };
        mails.push(receivedMail);
        onMail?.(receivedMail);
        if (behaviour !== 'hangAfterData') callback();
      }, callback);
    },
  });
  // A client that times out resets its connection.
  smtpServer.on('error', () => {});
  const socketServer = smtpServer.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');

  function listMails(recipient: string): ReceivedMail[] {
    return mails.filter((mail) => mail.recipients.includes(recipient));
  }

  return {
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    mails,
    listMails,
    setBehaviour(newBehaviour) {
      behaviour = newBehaviour;
    },
    getCode(recipient) {
      const code = listMails(recipient)
        .at(-1)
        ?.text?.match(/\b\d{6}\b/)?.[0];
      if (code === undefined) throw new Error(`The latest mail to ${recipient} holds no code.`);
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
