import { unescape } from 'node:querystring';

import { z } from 'zod';

import { apiItemSchema, PAGE_SIZE, type Page } from './dataset';
import {
  assertSuccessStatus,
  fetchWithRetries,
  PermanentApiError,
  QuotaExceededError,
  type RetryPolicy,
} from './fetch-with-retries';
import { parseResponseBody } from './parse-response-body';

const SUCCESS_CODE = 0;
const NO_DATA_CODE = 3;
const QUOTA_CODE = 22;
/** Application, database and HTTP errors, timeout, rate limit, unknown error. */
const TEMPORARY_CODES = [1, 2, 4, 5, 23, 99];

const resultSchema = z.object({ resultCode: z.coerce.number(), resultMsg: z.string().default('') });

const gatewayHeaderSchema = z
  .object({ returnReasonCode: z.coerce.number(), returnAuthMsg: z.string().default('') })
  .transform((header) => ({ resultCode: header.returnReasonCode, resultMsg: header.returnAuthMsg }));

/** The result code of a regular response, a flat provider error or a gateway error. */
const responseResultSchema = z.union([
  z.object({ response: z.object({ header: resultSchema }) }).transform(({ response }) => response.header),
  resultSchema,
  z
    .object({ OpenAPI_ServiceResponse: z.object({ cmmMsgHeader: gatewayHeaderSchema }) })
    .transform((document) => document.OpenAPI_ServiceResponse.cmmMsgHeader),
]);

const bodySchema = z.object({
  items: z.union([z.literal(''), z.object({ item: z.array(apiItemSchema) })]),
  totalCount: z.coerce.number(),
});

const pageSchema = z.object({ response: z.object({ body: bodySchema }) });

function createResultError(code: number, description: string): Error {
  const message = `TourAPI error ${code} ${description}`;
  if (code === QUOTA_CODE) return new QuotaExceededError(message);
  return TEMPORARY_CODES.includes(code) ? new Error(message) : new PermanentApiError(message);
}

function redactKey(text: string, serviceKey: string): string {
  return unescape(text).replaceAll(serviceKey, '[redacted]');
}

function parsePage(body: string, status: number, serviceKey: string): Page {
  const document = parseResponseBody(body);
  const result = responseResultSchema.safeParse(document).data;
  if (result?.resultCode === NO_DATA_CODE) return { items: [], totalCount: 0 };
  if (result && result.resultCode !== SUCCESS_CODE) {
    throw createResultError(result.resultCode, redactKey(result.resultMsg, serviceKey));
  }

  assertSuccessStatus(status);
  const page = pageSchema.safeParse(document);
  if (!page.success) throw new Error('expected a TourAPI response with items and totalCount');

  const { items, totalCount } = page.data.response.body;
  return { items: items === '' ? [] : items.item, totalCount };
}

/** Calls an `endpoint` such as `KorService2/detailCommon2`. */
export type TourApiClient = (
  endpoint: string,
  parameters: Record<string, string>,
  pageNumber?: number,
) => Promise<Page>;

/** data.go.kr shows each key in a percent-encoded and a decoded form. `issuedKey` can be either. */
export function createTourApiClient(
  baseUrl: string,
  issuedKey: string,
  retryPolicy: RetryPolicy,
): TourApiClient {
  const serviceKey = unescape(issuedKey);

  return (endpoint, parameters, pageNumber = 1) => {
    const query = new URLSearchParams({
      serviceKey,
      MobileOS: 'ETC',
      MobileApp: 'Dapsa',
      _type: 'json',
      numOfRows: String(PAGE_SIZE),
      pageNo: String(pageNumber),
      ...parameters,
    });
    const url = `${baseUrl}/${endpoint}?${query}`;
    return fetchWithRetries(url, (body, status) => parsePage(body, status, serviceKey), retryPolicy);
  };
}
