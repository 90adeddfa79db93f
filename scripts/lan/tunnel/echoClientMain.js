// Arguments: <address> <connection count>. Opens all connections to the echo server, then
// uses each while the others are open, and prints how many returned their own message.
import {once} from 'node:events';
import net from 'node:net';

import {ECHO_PORT} from './serverAddresses';

const checkEcho = async (socket, index) => {
  const message = `connection ${index}`;
  socket.write(message);
  const [reply] = await once(socket, 'data');
  return reply.toString() === message;
};

const countEchoes = async (address, connectionCount) => {
  const sockets = Array.from({length: connectionCount}, () =>
    net.connect(ECHO_PORT, address),
  );
  await Promise.all(sockets.map(socket => once(socket, 'connect')));
  const results = await Promise.all(sockets.map(checkEcho));
  sockets.forEach(socket => socket.end());
  return results.filter(Boolean).length;
};

countEchoes(process.argv[2], Number(process.argv[3])).then(echoCount =>
  process.stdout.write(`${echoCount}`),
);
