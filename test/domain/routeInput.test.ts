import { parseRouteInput } from '@/domain/routeInput';

describe('parseRouteInput', () => {
  it.each([
    ['post /v1/orders', 'POST', '/v1/orders'],
    ['GET /', 'GET', '/'],
    ['- `DELETE /app/installations/{id}`', 'DELETE', '/app/installations/{id}'],
    ['GET /api/v1/accounts/:id HTTP/1.1', 'GET', '/api/v1/accounts/:id'],
    ['post: "/v1/{name=projects/*}:signBlob"', 'POST', '/v1/{name=projects/*}:signBlob'],
    ['PUT https://api.example.com/v1/orders HTTP/2', 'PUT', '/v1/orders'],
    ['### PATCH /v1/orders', 'PATCH', '/v1/orders'],
    ['1. `GET /v1/orders`:', 'GET', '/v1/orders'],
    ['• POST\u00A0/v1/orders', 'POST', '/v1/orders'],
    ['**POST** `/v1/orders`', 'POST', '/v1/orders'],
    ['`POST` `/v1/orders`', 'POST', '/v1/orders'],
    ['**`POST /v1/orders`**', 'POST', '/v1/orders'],
    ['“POST /v1/orders”', 'POST', '/v1/orders'],
    ['POST\t/v1/orders\r\n', 'POST', '/v1/orders'],
    ['GET\n\u200B/pet\u200B/{petId}', 'GET', '/pet/{petId}'],
  ])('reads %j as %s %s', (text, method, route) => {
    expect(parseRouteInput(text)).toEqual({ method, route });
  });

  it.each(['HEAD', 'OPTIONS', 'TRACE', 'connect'])('selects OTHER for %s', (methodName) => {
    expect(parseRouteInput(`${methodName} /_ping`)).toEqual({ method: 'OTHER', route: '/_ping' });
  });

  it.each([
    ['https://api.example.com:8443/v1/orders/{id}?expand=items', '/v1/orders/{id}?expand=items'],
    ['https://{endpoint}/models/{id}:analyze?v=2[&pages]', '/models/{id}:analyze?v=2[&pages]'],
    ['http://localhost:3000', '/'],
    ['https://api.example.com?page=2', '/?page=2'],
    [' /v1/orders ', '/v1/orders'],
    ['"/pets/{petId}":', '/pets/{petId}'],
    ['  /pets/{petId}:', '/pets/{petId}'],
  ])('reads %j as %s without a method', (text, route) => {
    expect(parseRouteInput(text)).toStrictEqual({ route });
  });

  it.each([
    '/OperatorType/{}',
    '/v1/注文/{id}',
    '/files/a%20b/**',
    '/search?q=a b',
    '/redirect?to=https://example.com/a',
    '/users/:',
  ])('leaves the route %s unchanged', (route) => {
    expect(parseRouteInput(route)).toStrictEqual({ route });
  });

  it.each([
    'orders',
    'v1/orders',
    'files.upload',
    'POST files.upload',
    'post/comments',
    'PUT/PATCH /v1/orders',
    'PUT --form "active=false" /runners/:runner_id',
    'curl -X POST https://api.example.com/v1/orders',
    '{{baseUrl}}/v1/orders',
    'https://api.example.com /v1/orders',
    'GET /v1/orders\nGET /v1/refunds',
  ])('only trims %j, which validation then refuses', (text) => {
    expect(parseRouteInput(` ${text} `)).toStrictEqual({ route: text });
  });
});
