// The web servers of the test LAN's gateway. Arguments: a key file, and a JSON
// object that maps each https port to its certificate file.
import fs from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import {Readable} from 'node:stream';

const HTTP_PORT = 80;
const SLOW_WRITE_INTERVAL_MS = 200;
const LOGIN_PAGE = '<form><input type="password"><button>Go</button></form>';

const [keyPath, certificatesJson] = process.argv.slice(2);

function* generateEndlessPage() {
  yield LOGIN_PAGE;
  while (true) {
    yield '<p>Terms of use</p>'.repeat(100);
  }
}

const createRedirectHandler = location => response =>
  response.writeHead(302, {Location: location}).end();

const HANDLERS_BY_PATH = {
  '/': createRedirectHandler('http://portal.test/refresh'),
  '/refresh': response =>
    response.end(
      '<meta http-equiv="refresh" content="0; url=https://portal.test/login">',
    ),
  '/login': response => response.end(LOGIN_PAGE),
  '/loop': createRedirectHandler('/loop'),
  '/endless': response => Readable.from(generateEndlessPage()).pipe(response),
  '/slow': response => {
    const timer = setInterval(
      () => response.write('.'),
      SLOW_WRITE_INTERVAL_MS,
    );
    response.on('close', () => clearInterval(timer));
  },
};

const handleRequest = (request, response) =>
  HANDLERS_BY_PATH[request.url](response);

const key = fs.readFileSync(keyPath);
for (const [port, path] of Object.entries(JSON.parse(certificatesJson))) {
  https
    .createServer({key, cert: fs.readFileSync(path)}, handleRequest)
    .listen(Number(port));
}
http.createServer(handleRequest).listen(HTTP_PORT);
