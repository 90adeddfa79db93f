import {once} from 'node:events';
import {createServer} from 'node:http';
import {text as readText} from 'node:stream/consumers';

import axios from 'axios';

// Under Node, axios would route the requests through the machine's HTTP proxy.
axios.defaults.proxy = false;

const servers = [];

const closeServer = server => {
  server.closeAllConnections();
  return new Promise(resolve => server.close(resolve));
};

afterEach(() => Promise.all(servers.splice(0).map(closeServer)));

/** Serves `respond(response)` on 127.0.0.1 until the test ends, and records each request. */
export const startLoopbackServer = async respond => {
  const requests = [];
  const server = createServer(async (request, response) => {
    const {method, url, headers} = request;
    requests.push({method, url, headers, body: await readText(request)});
    respond(response);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    origin: `http://127.0.0.1:${server.address().port}`,
    requests,
  };
};
