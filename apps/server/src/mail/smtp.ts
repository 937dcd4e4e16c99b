import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';
import { MAX_MAIL_BYTES } from '@daybrief/studio/read';
import { SMTPServer } from 'smtp-server';
import type { Config } from '../config/config.ts';
import type { Context } from '../context.ts';
import { checkRecipient, receive, SmtpRefusal } from './receive.ts';

const DEFAULT_PORT = 2525;

export interface MailListener {
  port: number;
  close(): Promise<void>;
}

/** Receives mail for listeners' aliases. It has no way to send, and so none to relay. */
export async function startMailListener(context: Context): Promise<MailListener> {
  const { config, log } = context;
  const certificate = await readCertificate(config);

  function answer(work: Promise<void>, done: (refusal?: Error) => void): void {
    work.then(
      () => done(),
      (error: NodeJS.ErrnoException) => {
        if (error instanceof SmtpRefusal) return done(error);
        if (error.code !== 'ECONNECTION') log.error({ err: error }, 'mail could not be taken');
        done(new SmtpRefusal(451, 'The message could not be stored. Try again later.'));
      },
    );
  }

  const server = new SMTPServer({
    ...certificate,
    name: config.mailDomain,
    // The library's built-in certificate has a published key, so without the operator's own there is no TLS.
    disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    size: MAX_MAIL_BYTES,
    maxClients: 40,
    maxRecipients: 100,
    closeTimeout: 5000,
    onRcptTo: ({ address }, _session, done) => answer(checkRecipient(context, address), done),
    onData(data, { envelope }, done) {
      const from = envelope.mailFrom ? envelope.mailFrom.address : '';
      answer(receive(context, { from, to: envelope.rcptTo.map(({ address }) => address) }, data), done);
    },
  });
  server.on('error', ({ code }: NodeJS.ErrnoException) => log.debug({ code }, 'a mail connection failed'));

  const port = await listen(server, context);
  log.info({ port, domain: config.mailDomain }, 'receiving mail');
  return { port, close: () => new Promise((resolve) => server.close(resolve)) };
}

async function listen(server: SMTPServer, { config, log }: Context): Promise<number> {
  const listenOn = (port: number) => once(server.listen(port, config.host), 'listening');
  try {
    await listenOn(config.smtpPort ?? DEFAULT_PORT);
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    if (config.smtpPort !== undefined) throw new Error(`SMTP_PORT ${config.smtpPort} cannot be used (${code}).`);
    log.warn(`port ${DEFAULT_PORT} is taken, so mail is received on a free port; set SMTP_PORT to choose one`);
    await listenOn(0);
  }
  return (server.server.address() as AddressInfo).port;
}

async function readCertificate({ smtpCertFile, smtpKeyFile }: Config) {
  if (!smtpCertFile && !smtpKeyFile) return undefined;
  if (!smtpCertFile || !smtpKeyFile) throw new Error('SMTP_CERT_FILE and SMTP_KEY_FILE must be set together.');
  try {
    const certificate = { cert: await readFile(smtpCertFile), key: await readFile(smtpKeyFile) };
    createSecureContext(certificate);
    return certificate;
  } catch (cause) {
    throw new Error(`SMTP_CERT_FILE and SMTP_KEY_FILE cannot be used: ${(cause as Error).message}`, { cause });
  }
}
