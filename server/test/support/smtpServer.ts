import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export const REJECTED_RECIPIENT = 'rejected@example.com';

interface ReceivedMessage {
  recipient: string;
  source: string;
  resetCode?: string;
}

/** Starts an SMTP server on loopback. */
export async function startSmtpServer() {
  const messages: ReceivedMessage[] = [];
  const events = new EventEmitter();
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, callback) {
      callback(address === REJECTED_RECIPIENT ? new Error(`No mailbox ${address}`) : undefined);
    },
    async onData(stream, { envelope }, callback) {
      const source = await text(stream);
      const resetCode = source.match(/code is (\d{6})\./)?.[1];
      messages.push({ recipient: envelope.rcptTo[0].address, source, resetCode });
      events.emit('message');
      callback();
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    messages,
    close: () => new Promise<void>(resolve => server.close(resolve)),

    /** Waits for a message to `recipient` and removes it from `messages`. */
    async receiveMessage(recipient: string): Promise<ReceivedMessage> {
      const findIndex = () => messages.findIndex(message => message.recipient === recipient);
      while (findIndex() < 0) await once(events, 'message');
      return messages.splice(findIndex(), 1)[0];
    },
  };
}
