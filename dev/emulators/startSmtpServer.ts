import { text as readText } from 'node:stream/consumers';
import { SMTPServer, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { LOOPBACK_HOST, type Ports } from '../ports';
import { saveLastMail } from './mailbox';
import { parseMail } from './parseMail';

/** Starts an SMTP server that prints and stores each mail instead of delivering it. */
export async function startSmtpServer(ports: Ports): Promise<{ stop(): Promise<void> }> {
  async function receiveMail(
    stream: SMTPServerDataStream,
    session: SMTPServerSession,
  ): Promise<void> {
    const mail = parseMail(await readText(stream));
    for (const { address } of session.envelope.rcptTo) {
      await saveLastMail(ports, address, mail);
      console.log(`Mail to ${address}: ${mail.subject}\n${mail.text}`);
    }
  }

  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, callback) => {
      receiveMail(stream, session).then(() => callback(), callback);
    },
  });
  server.on('error', error => console.error(`SMTP server error: ${error.message}`));
  await new Promise<void>(resolve => server.listen(ports.smtp, LOOPBACK_HOST, resolve));
  return { stop: () => new Promise(resolve => server.close(resolve)) };
}
