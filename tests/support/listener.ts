import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

/** A server on loopback that records what it is sent. It answers with a status, or never. */
export async function listen(answer = 200, port = 0) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({ headers: request.headers, body: await text(request), isOpen: () => !response.closed });
    if (answer !== 'never') response.writeHead(answer, { 'Access-Control-Allow-Origin': '*' }).end('{}');
  }).listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    requests,
    url: `http://127.0.0.1:${server.address().port}/`,
    close: () => server.close().closeAllConnections(),
  };
}
