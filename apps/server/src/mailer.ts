import type { FastifyBaseLogger } from 'fastify';
import type { Settings } from './settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  /** Sends in the background, so that no reply waits for the mail server or reveals what it said. */
  send: (mail: Mail) => void;
  /** Resolves when the mail in hand has gone. */
  flush: () => Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings, log: FastifyBaseLogger): Mailer {
  const sending = new Set<Promise<void>>();

  async function deliver(mail: Mail): Promise<void> {
    if (!SMTP_URL) {
      console.log(`\nMail to ${mail.to}: ${mail.subject}\n\n${mail.text}\n`);
      return;
    }
    const { createTransport } = await import('nodemailer');
    const transport = createTransport({
      url: SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
    const to = { name: '', address: mail.to };
    await transport.sendMail({ ...mail, to, from: MAIL_FROM ?? 'no-reply@localhost' });
  }

  return {
    send(mail) {
      const delivery = deliver(mail)
        .catch((error: unknown) => log.error({ err: error }, 'mail was not sent'))
        .finally(() => sending.delete(delivery));
      sending.add(delivery);
    },
    async flush() {
      await Promise.all(sending);
    },
  };
}
