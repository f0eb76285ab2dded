import { createServer } from 'node:http';

import express, { type RequestHandler } from 'express';

import type { PublisherRecord } from '@/pipeline/fetch/dataset';
import { closeServer, startListening } from '@/server/http/http-server';

export const FAKE_SERVICE_KEY = 'fake+service/key==';

/** What the list, detail and introduction endpoints return for one record. */
export type PublisherEntry = {
  item: PublisherRecord;
  details?: PublisherRecord;
  introduction?: PublisherRecord;
};

export type FakePublisherApi = Awaited<ReturnType<typeof startFakePublisherApi>>;

export function formatGatewayError(code: number, message: string): string {
  return `<OpenAPI_ServiceResponse><cmmMsgHeader><errMsg>SERVICE ERROR</errMsg>
    <returnAuthMsg>${message}</returnAuthMsg><returnReasonCode>${code}</returnReasonCode>
    </cmmMsgHeader></OpenAPI_ServiceResponse>`;
}

function formatKhsDocument(header: string, items: readonly PublisherRecord[]): string {
  const elements = items.map((item) => {
    const fields = Object.entries(item).map(([name, value]) => `<${name}>\n <![CDATA[${value}]]></${name}>`);
    return `<item>${fields.join('\n')}</item>`;
  });
  return `<?xml version="1.0" encoding="utf-8"?>\n\n<result>${header}${elements.join('\n')}</result>`;
}

/** A loopback stand-in for TourAPI and KHS. A test edits the returned object to change its responses. */
export async function startFakePublisherApi() {
  const app = express();
  const server = createServer(app);
  const origin = `http://127.0.0.1:${await startListening(server, '127.0.0.1', 0)}`;
  const api = {
    tourApiUrl: `${origin}/tour`,
    khsApiUrl: `${origin}/khs`,
    /** By service name, such as `KorService2`. */
    tourEntries: {} as Record<string, PublisherEntry[]>,
    heritageEntries: [] as PublisherEntry[],
    petPolicies: [] as PublisherRecord[],
    categoryCodes: [] as PublisherRecord[],
    maxPageSize: 2,
    remainingQuota: Infinity,
    requestUrls: [] as URL[],
    /** Runs before the routes, to inject a fault. */
    interceptRequest: ((_request, _response, next) => next()) as RequestHandler,
    close: () => closeServer(server, 0),
  };

  function selectPage(
    items: PublisherRecord[],
    pageNumber: unknown,
    requestedSize: unknown,
  ): PublisherRecord[] {
    const pageSize = Math.min(Number(requestedSize), api.maxPageSize);
    return items.slice((Number(pageNumber) - 1) * pageSize, Number(pageNumber) * pageSize);
  }

  function listTourItems(
    service: string,
    operation: string,
    query: Record<string, unknown>,
  ): PublisherRecord[] {
    const entries = (api.tourEntries[service] ?? [])
      .filter(({ item }) => !query.contentId || item.contentid === query.contentId)
      .filter(({ item }) => !query.contentTypeId || item.contenttypeid === query.contentTypeId);
    switch (operation) {
      case 'areaBasedSyncList2':
        return entries.map(({ item }) => ({ showflag: '1', ...item }));
      case 'searchFestival2':
        return entries
          .map(({ item }) => item)
          .filter((item) => (item.eventenddate ?? '') >= String(query.eventStartDate));
      case 'detailCommon2':
        return entries.map(({ item, details }) => ({ ...item, ...details }));
      case 'detailIntro2':
        return entries.flatMap(({ introduction }) => introduction ?? []);
      case 'detailPetTour2':
        return api.petPolicies;
      case 'lclsSystmCode2':
        return api.categoryCodes;
      default:
        throw new Error(`unknown operation ${operation}`);
    }
  }

  app.use((request, response, next) => {
    api.requestUrls.push(new URL(request.url, origin));
    return api.interceptRequest(request, response, next);
  });

  app.get('/tour/:service/:operation', ({ params, query }, response) => {
    if (query.serviceKey !== FAKE_SERVICE_KEY) {
      return response.send(formatGatewayError(30, 'SERVICE_KEY_IS_NOT_REGISTERED_ERROR'));
    }
    if (api.remainingQuota <= 0) {
      return response.send(formatGatewayError(22, 'LIMITED_NUMBER_OF_SERVICE_REQUESTS_EXCEEDS_ERROR'));
    }
    api.remainingQuota -= 1;
    if (!query.MobileOS || !query.MobileApp || query._type !== 'json') {
      return response.json({ resultCode: '11', resultMsg: 'NO_MANDATORY_REQUEST_PARAMETERS_ERROR' });
    }

    const items = listTourItems(params.service, params.operation, query);
    const item = selectPage(items, query.pageNo, query.numOfRows);
    const body = { items: item.length === 0 ? '' : { item }, totalCount: items.length };
    response.json({ response: { header: { resultCode: '0000', resultMsg: 'OK' }, body } });
  });

  app.get('/khs/SearchKindOpenapiList.do', ({ query }, response) => {
    const items = api.heritageEntries.map(({ item }) => item);
    const header = `<totalCnt>${items.length}</totalCnt>`;
    response.send(formatKhsDocument(header, selectPage(items, query.pageIndex, query.pageUnit)));
  });

  app.get('/khs/SearchKindOpenapiDt.do', ({ query }, response) => {
    const items = api.heritageEntries
      .filter(({ item }) => ['ccbaAsno', 'ccbaKdcd', 'ccbaCtcd'].every((name) => item[name] === query[name]))
      .map(({ item, details }) => ({ ...item, ...details }));
    response.send(formatKhsDocument('', items));
  });

  return api;
}
