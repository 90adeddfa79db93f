// The HTTP, HTTPS, echo and DNS servers that the tunnel's tests reach, on IPv4 and IPv6.
import {createHash} from 'node:crypto';
import dgram from 'node:dgram';
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import net from 'node:net';
import {setTimeout as sleep} from 'node:timers/promises';

import {
  RECURSION_AVAILABLE,
  decode,
  encode,
  streamDecode,
} from '@dnsquery/dns-packet';

import {DNS_PORT, ECHO_PORT, SERVER_IPV4, SERVER_IPV6} from './serverAddresses';

const SLOW_READ_DELAY_MS = 3;
const ZONES = [
  {domain: 'ipv4.test', type: 'A', address: SERVER_IPV4},
  {domain: 'ipv6.test', type: 'AAAA', address: SERVER_IPV6},
];

const [payloadPath, keyPath, certificatePath] = process.argv.slice(2);

const hashBody = async request => {
  const hash = createHash('sha256');
  for await (const chunk of request) {
    hash.update(chunk);
    if (request.url === '/slow-upload') {
      await sleep(SLOW_READ_DELAY_MS);
    }
  }
  return hash.digest('hex');
};

const handleRequest = (request, response) => {
  if (request.method === 'PUT') {
    hashBody(request).then(
      hash => response.end(hash),
      () => response.destroy(),
    );
  } else if (request.url === '/download') {
    fs.createReadStream(payloadPath).pipe(response);
  } else {
    response.end(`Hello from ${request.headers.host}`);
  }
};

/** Each name in a zone is an alias of the zone's "origin", which has one address. */
const answerQuestion = ({name, type}) => {
  const zone = ZONES.find(({domain}) => name.endsWith(`.${domain}`));
  if (zone?.type !== type) {
    return [];
  }
  const originName = `origin.${zone.domain}`;
  return [
    {name, type: 'CNAME', ttl: 60, data: originName},
    {name: originName, type, ttl: 60, data: zone.address},
  ];
};

const buildDnsReply = ({id, questions}) => ({
  type: 'response',
  id,
  flags: RECURSION_AVAILABLE,
  questions,
  answers: questions.flatMap(answerQuestion),
});

// The library's streamEncode leaves the length prefix at 0.
const prefixWithLength = message => {
  const prefix = Buffer.alloc(2);
  prefix.writeUInt16BE(message.length);
  return Buffer.concat([prefix, message]);
};

const serveTcp = (port, handleSocket) =>
  net
    .createServer({allowHalfOpen: true}, socket => {
      socket.on('error', () => socket.destroy());
      handleSocket(socket);
    })
    .listen(port);

const serveUdp = (port, buildReply) => {
  const socket = dgram.createSocket('udp6', (message, sender) =>
    socket.send(buildReply(message), sender.port, sender.address),
  );
  socket.bind(port);
};

const credentials = {
  key: fs.readFileSync(keyPath),
  cert: fs.readFileSync(certificatePath),
};
http.createServer(handleRequest).listen(80);
https.createServer(credentials, handleRequest).listen(443);
serveTcp(ECHO_PORT, socket => socket.pipe(socket));
serveTcp(DNS_PORT, socket =>
  socket.once('data', query =>
    socket.end(prefixWithLength(encode(buildDnsReply(streamDecode(query))))),
  ),
);
serveUdp(ECHO_PORT, message => message);
serveUdp(DNS_PORT, query => encode(buildDnsReply(decode(query))));
