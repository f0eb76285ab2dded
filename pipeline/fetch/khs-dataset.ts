import { omit } from 'es-toolkit';
import { z } from 'zod';

import { parseIsoDate, type IsoDate } from '@/core/calendar/korea-date';

import { apiItemSchema, PAGE_SIZE, type Dataset, type PublisherRecord } from './dataset';
import { assertSuccessStatus, fetchWithRetries, type RetryPolicy } from './fetch-with-retries';
import { parseResponseBody } from './parse-response-body';

/** Omits `ccbaPoss` and `ccbaAdmin`, which can name a private owner. */
const HERITAGE_FIELDS = [
  'ccbaCpno',
  'ccbaKdcd',
  'ccmaName',
  'ccbaMnm1',
  'ccbaMnm2',
  'gcodeName',
  'ccceName',
  'ccbaAsdt',
  'ccbaCtcdNm',
  'ccsiName',
  'ccbaLcad',
  'longitude',
  'latitude',
  'imageUrl',
  'content',
];

const INTANGIBLE_DESIGNATION_PATTERN = /무형/;

/** KHS reports an unknown position as 0, which must not replace a stored coordinate. */
function omitUnknownPosition(item: PublisherRecord): PublisherRecord {
  return Number(item.longitude) && Number(item.latitude) ? item : omit(item, ['longitude', 'latitude']);
}

const itemsSchema = z.array(apiItemSchema.transform(omitUnknownPosition));
const listSchema = z.object({
  result: z.object({ totalCnt: z.coerce.number(), item: itemsSchema.default([]) }),
});
const detailSchema = z.object({ result: z.object({ item: itemsSchema }) });

function parseResponse<Document>(schema: z.ZodType<Document>, body: string, status: number): Document {
  assertSuccessStatus(status);
  const document = schema.safeParse(parseResponseBody(body));
  if (!document.success) throw new Error('expected a complete KHS <result> document');
  return document.data;
}

export function createKhsDataset(baseUrl: string, today: IsoDate, retryPolicy: RetryPolicy): Dataset {
  function callApi<Document>(
    endpoint: string,
    parameters: Record<string, string>,
    schema: z.ZodType<Document>,
  ): Promise<Document> {
    const url = `${baseUrl}/${endpoint}?${new URLSearchParams(parameters)}`;
    return fetchWithRetries(url, (body, status) => parseResponse(schema, body, status), retryPolicy);
  }

  return {
    fileName: 'khs/heritage.jsonl',
    idField: 'ccbaCpno',
    nameField: 'ccbaMnm1',
    fields: HERITAGE_FIELDS,
    lists: [
      async (pageNumber) => {
        const parameters = { pageUnit: String(PAGE_SIZE), pageIndex: String(pageNumber) };
        const { result } = await callApi('SearchKindOpenapiList.do', parameters, listSchema);
        return { items: result.item, totalCount: result.totalCnt };
      },
    ],
    isExcluded: ({ ccbaCncl, ccmaName = '' }) =>
      ccbaCncl === 'Y' || INTANGIBLE_DESIGNATION_PATTERN.test(ccmaName),
    detailSource: {
      descriptionField: 'content',
      // The list has no modification time, so details are fetched once per calendar year.
      getRevision: () => String(parseIsoDate(today).year()),
      async fetchDetails({ ccbaKdcd = '', ccbaAsno = '', ccbaCtcd = '' }) {
        const { result } = await callApi(
          'SearchKindOpenapiDt.do',
          { ccbaKdcd, ccbaAsno, ccbaCtcd },
          detailSchema,
        );
        return { ...result.item[0] };
      },
    },
  };
}
