// Opens TCP connections from a test LAN host, and prints the epoch time of the first attempt.
// The only argument is JSON: {ip, port, count, concurrency, payload}.
import net from 'node:net';

const {ip, port, count, concurrency, payload} = JSON.parse(process.argv[2]);
let startedCount = 0;

const openConnection = () =>
  new Promise((resolve, reject) => {
    const socket = net.connect(port, ip, () => socket.end(payload));
    // A listener that closes with unread bytes resets the connection.
    socket.on('error', error => {
      if (!['ECONNRESET', 'ENOTCONN', 'EPIPE'].includes(error.code)) {
        reject(error);
      }
    });
    socket.on('close', resolve).resume();
  });

const runWorker = async () => {
  while (startedCount < count) {
    startedCount += 1;
    await openConnection();
  }
};

const startTime = Date.now();
await Promise.all(Array.from({length: concurrency}, runWorker));
console.log(String(startTime));
