import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, vi } from 'vitest';

export const REJECTED_RECIPIENT = 'rejected@example.com';

/** Starts an SMTP server on loopback for one test file. */
export async function startSmtpServer() {
  const messages: { sender: string; recipient: string; source: string }[] = [];
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_RECIPIENT ? new Error(`No mailbox ${address}`) : undefined);
    },
    async onData(stream, { envelope }, callback) {
      const source = await text(stream);
      messages.push({
        sender: envelope.mailFrom.address,
        recipient: envelope.rcptTo[0].address,
        source,
      });
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  afterAll(() => new Promise(resolve => server.close(resolve)));

  /** Waits for a message to `recipient` and removes it from `messages`. */
  const receiveMessage = (recipient: string) =>
    vi.waitFor(() => {
      const index = messages.findIndex(message => message.recipient === recipient);
      if (index < 0) throw new Error(`No message for ${recipient}`);
      return messages.splice(index, 1)[0];
    }, 20_000);

  return { url: `smtp://127.0.0.1:${listener.address().port}`, messages, receiveMessage };
}
