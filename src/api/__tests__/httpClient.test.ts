import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createGeocoder, createHttpClient, getApiErrorCode } from '..';

let server: Server;

/** Starts a loopback server and returns a client for it. */
async function createClient(handleRequest: RequestListener) {
  server = createServer(handleRequest);
  await new Promise<void>(resolve => server.listen(0, '127.0.0.1', resolve));
  const http = createHttpClient(
    `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
  );
  http.defaults.adapter = 'fetch';
  return http;
}

function respondWith(status: number, body: string): RequestListener {
  return (_request, response) => response.writeHead(status).end(body);
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a problem document becomes an ApiError with its code and fields', async () => {
  const problem = {
    title: 'No loop',
    status: 422,
    code: 'loop_length_unavailable',
    detail: '',
    nearestDistanceM: 2100,
  };
  const http = await createClient(respondWith(422, JSON.stringify(problem)));

  await expect(http.get('/')).rejects.toMatchObject({
    code: 'loop_length_unavailable',
    problem: { nearestDistanceM: 2100 },
  });
});

test('a proxy error page is unreachable', async () => {
  const http = await createClient(respondWith(502, '<h1>Bad Gateway</h1>'));

  await expect(http.get('/')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a captive portal page with status 200 is unreachable', async () => {
  const http = await createClient(
    respondWith(200, '<h1>Sign in to Wi-Fi</h1>'),
  );

  await expect(http.get('/')).rejects.toMatchObject({ code: 'unreachable' });
});

test('a response with no body succeeds', async () => {
  const http = await createClient(respondWith(204, ''));

  await expect(http.delete('/')).resolves.toMatchObject({ status: 204 });
});

test('a dropped connection is unreachable', async () => {
  const http = await createClient(request => request.socket.destroy());

  await expect(http.get('/')).rejects.toMatchObject({ code: 'unreachable' });
});

test('the request timeout is 8 seconds', async () => {
  const http = await createClient(() => {});

  expect(http.defaults.timeout).toBe(8000);
});

test('a timeout is unreachable', async () => {
  const http = await createClient(() => {});

  await expect(http.get('/', { timeout: 1 })).rejects.toMatchObject({
    code: 'unreachable',
  });
});

test('an aborted request is not reported as unreachable', async () => {
  const controller = new AbortController();
  const http = await createClient(() => {});
  controller.abort();

  const error = await http
    .get('/', { signal: controller.signal })
    .catch(reason => reason);

  expect(getApiErrorCode(error)).not.toBe('unreachable');
});

test('reverse geocoding returns null when the server finds nothing', async () => {
  const geocoder = createGeocoder(
    await createClient(respondWith(200, '{"places":[]}')),
  );

  expect(await geocoder.reverseGeocode({ lat: 50.9, lng: -1 })).toBeNull();
});
