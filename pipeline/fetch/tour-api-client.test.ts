import type { RequestHandler } from 'express';

import {
  FAKE_SERVICE_KEY,
  formatGatewayError,
  startFakePublisherApi,
  type FakePublisherApi,
} from '@/dev/testing/fake-publisher-api';

import { QuotaExceededError } from './fetch-with-retries';
import { createTourApiClient } from './tour-api-client';

const EXPECTED_PAGE = { items: [{ contentid: '1' }], totalCount: 1 };

let api: FakePublisherApi;

beforeEach(async () => {
  api = await startFakePublisherApi();
  api.petPolicies = [{ contentid: '1', etcAcmpyInfo: ' ' }];
});

afterEach(() => api.close());

function fetchPage({ serviceKey = FAKE_SERVICE_KEY, timeoutMs = 30_000 } = {}) {
  const callApi = createTourApiClient(api.tourApiUrl, serviceKey, {
    retryCount: 2,
    initialDelayMs: 1,
    timeoutMs,
  });
  return callApi('KorService2/detailPetTour2', {});
}

it.each([FAKE_SERVICE_KEY, encodeURIComponent(FAKE_SERVICE_KEY)])(
  'accepts the key %s',
  async (serviceKey) => {
    await expect(fetchPage({ serviceKey })).resolves.toEqual(EXPECTED_PAGE);
  },
);

it('reads an empty string as an empty page', async () => {
  api.petPolicies = [];

  await expect(fetchPage()).resolves.toEqual({ items: [], totalCount: 0 });
});

it.each<[string, RequestHandler]>([
  ['status 503', (_request, response) => response.sendStatus(503)],
  ['a reset connection', (_request, response) => response.destroy()],
  ['the rate limit', (_request, response) => response.send(formatGatewayError(23, 'RATE_LIMIT'))],
  ['truncated JSON', (_request, response) => response.send('{"response":{"hea')],
  ['an HTML page', (_request, response) => response.send('<html><body>점검 중</body></html>')],
])('retries after %s', async (_description, sendFault) => {
  api.interceptRequest = (request, response, next) =>
    api.requestUrls.length <= 2 ? sendFault(request, response, next) : next();

  await expect(fetchPage()).resolves.toEqual(EXPECTED_PAGE);
});

it('stops after retryCount retries', async () => {
  api.interceptRequest = (_request, response) => response.sendStatus(500);

  await expect(fetchPage()).rejects.toThrow('HTTP status 500');
  expect(api.requestUrls).toHaveLength(3);
});

it('times out on a stalled response', async () => {
  api.interceptRequest = (_request, response) => response.write('{');

  await expect(fetchPage({ timeoutMs: 20 })).rejects.toThrow('TimeoutError');
});

it('does not retry an unregistered key', async () => {
  await expect(fetchPage({ serviceKey: 'unknown' })).rejects.toThrow('TourAPI error 30');
  expect(api.requestUrls).toHaveLength(1);
});

it.each([
  ['XML with status 200', 200, formatGatewayError(22, 'QUOTA')],
  ['JSON with status 429', 429, { OpenAPI_ServiceResponse: { cmmMsgHeader: { returnReasonCode: '22' } } }],
])('recognizes the quota error in %s', async (_description, status, body) => {
  api.interceptRequest = (_request, response) => response.status(status).send(body);

  await expect(fetchPage()).rejects.toThrow(QuotaExceededError);
  expect(api.requestUrls).toHaveLength(1);
});

it('redacts a key that a provider error quotes', async () => {
  const resultMsg = `INVALID(${FAKE_SERVICE_KEY}, ${encodeURIComponent(FAKE_SERVICE_KEY)})`;
  api.interceptRequest = (_request, response) => response.json({ resultCode: '10', resultMsg });

  await expect(fetchPage()).rejects.toThrow(new Error('TourAPI error 10 INVALID([redacted], [redacted])'));
});
