import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A server on loopback that records what it is sent. `answer` is a status or 'never', or gives one per request. */
export async function listen(answer = 200, port = 0) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await text(request), isOpen: () => !response.closed });
    const status = typeof answer === 'function' ? answer(requests.at(-1)) : answer;
    if (status !== 'never') response.writeHead(status, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    requests,
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
