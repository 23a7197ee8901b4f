import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './waitUntil.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** The six-digit code in the text, if the mail carries one. */
  code: string | undefined;
}

export interface SmtpInbox {
  url: string;
  mails: Mail[];
  /** Waits for a mail with a code for `address`, removes it from `mails` and returns the code. */
  takeCode(address: string): Promise<string>;
  stop(): Promise<void>;
}

export async function startSmtpInbox(onMail?: (mail: Mail) => void): Promise<SmtpInbox> {
  const mails: Mail[] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const mail = {
          to: session.envelope.rcptTo[0]?.address ?? '',
          subject,
          text,
          code: /\b\d{6}\b/.exec(text)?.[0],
        };
        mails.push(mail);
        onMail?.(mail);
        callback();
      }, callback);
    },
  });
  // A killed API resets its pooled connections, which is no failure of the inbox.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function removeCode(address: string): string | undefined {
    const index = mails.findIndex((mail) => mail.to === address && mail.code);
    return index < 0 ? undefined : mails.splice(index, 1)[0]?.code;
  }

  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    takeCode: (address) => waitUntil(`a code mailed to ${address}`, () => removeCode(address), { intervalMs: 20 }),
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
