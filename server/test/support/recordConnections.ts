// Preloaded into the server and its workers. Appends each outgoing TCP connection to a file.
import { subscribe } from 'node:diagnostics_channel';
import { appendFileSync } from 'node:fs';

const recordTarget = (target: string) =>
  appendFileSync(process.env.CONNECTION_LOG_PATH, `${target}\n`);

subscribe('net.client.socket', ({ socket }) => {
  socket.on('lookup', (_error, _address, _family, host) => recordTarget(host));
  socket.on('connectionAttempt', (address, port) => recordTarget(`${address}:${port}`));
});
