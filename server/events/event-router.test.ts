import { createTestServer, TEST_INSTALL_ID as installId } from '@/dev/testing/server-fixture';

it('stores an event with its location rounded', async () => {
  const { client, eventStore } = createTestServer();

  const response = await client.post('/events').send({ installId, lat: 35.7901, lng: 129.3321 });

  expect(response.status).toBe(204);
  expect(eventStore.events).toEqual([{ installId, lat: 35.8, lng: 129.3 }]);
});

it.each([
  [400, 'an unknown field', 'json', JSON.stringify({ installId, name: 'Kim' })],
  [400, 'malformed JSON', 'json', '{"installId":'],
  [400, 'an empty body', 'json', ''],
  [413, 'a body over 1 kB', 'json', JSON.stringify({ installId }).padEnd(1_001)],
  [415, 'a form', 'form', `installId=${installId}`],
])('returns %i for %s and stores nothing', async (expectedStatus, _description, contentType, body) => {
  const { client, eventStore } = createTestServer();

  const response = await client.post('/events').type(contentType).send(body);

  expect([response.status, response.body]).toEqual([expectedStatus, { error: expect.any(String) }]);
  expect(eventStore.events).toEqual([]);
});

it('returns 503 when the store fails', async () => {
  const { client, eventStore } = createTestServer();
  jest.spyOn(eventStore, 'insertEvent').mockRejectedValue(new Error('connection refused'));

  expect((await client.post('/events').send({ installId })).status).toBe(503);
});

describe('a limit of one event a minute', () => {
  async function postEvents(trustedProxyCount: number, forwardedHeaders: string[]) {
    const { client } = createTestServer({ trustedProxyCount, maxEventsPerMinute: 1 });
    const statuses = [];
    for (const header of forwardedHeaders) {
      const response = await client.post('/events').set('X-Forwarded-For', header).send({ installId });
      statuses.push(response.status);
    }
    return statuses;
  }

  it('applies to each client behind a trusted proxy', async () => {
    expect(await postEvents(1, ['203.0.113.1', '203.0.113.2', '203.0.113.1'])).toEqual([204, 204, 429]);
  });

  it('uses only the address that the trusted proxy appended', async () => {
    expect(await postEvents(1, ['192.0.2.1, 203.0.113.1', '192.0.2.2, 203.0.113.1'])).toEqual([204, 429]);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    expect(await postEvents(0, ['203.0.113.1', '203.0.113.2'])).toEqual([204, 429]);
  });

  it('does not block content updates', async () => {
    const { client } = createTestServer({ maxEventsPerMinute: 1 });
    await client.post('/events').send({ installId });
    await client.post('/events').send({ installId }).expect(429).expect('Retry-After', /^\d+$/);

    expect((await client.get('/content/latest?version=1')).status).toBe(204);
  });
});
