import { mapKeys } from 'es-toolkit';

import { addDays, type IsoDate } from '@/core/calendar/korea-date';
import type { Language } from '@/core/i18n/languages';

import type { Dataset, DetailSource, PublisherRecord } from './dataset';
import type { TourApiClient } from './tour-api-client';

type TourService = Readonly<{
  name: string;
  language: Language;
  /** The content types of sights and cultural facilities. */
  placeTypeIds: readonly string[];
}>;

export const KOREAN_SERVICE: TourService = {
  name: 'KorService2',
  language: 'ko',
  placeTypeIds: ['12', '14'],
};

const FOREIGN_PLACE_TYPE_IDS = ['76', '78'];

const SERVICES: readonly TourService[] = [
  KOREAN_SERVICE,
  { name: 'EngService2', language: 'en', placeTypeIds: FOREIGN_PLACE_TYPE_IDS },
  { name: 'JpnService2', language: 'ja', placeTypeIds: FOREIGN_PLACE_TYPE_IDS },
  { name: 'ChsService2', language: 'zh-Hans', placeTypeIds: FOREIGN_PLACE_TYPE_IDS },
  { name: 'ChtService2', language: 'zh-Hant', placeTypeIds: FOREIGN_PLACE_TYPE_IDS },
  { name: 'SpnService2', language: 'es', placeTypeIds: FOREIGN_PLACE_TYPE_IDS },
];

/** Two years, so that the list includes the last edition of a biennial festival. */
const FESTIVAL_HISTORY_DAYS = 731;

const COMMON_FIELDS = [
  'contentid',
  'contenttypeid',
  'title',
  'addr1',
  'mapx',
  'mapy',
  'firstimage',
  'cpyrhtDivCd',
  'overview',
  'homepage',
];
const CATEGORY_FIELDS = ['cat2', 'cat3', 'lclsSystm1', 'lclsSystm3'];
const VISITOR_FIELDS = ['usetime', 'restdate', 'usefee', 'parking', 'infocenter'];
const FESTIVAL_FIELDS = [
  'eventstartdate',
  'eventenddate',
  'eventplace',
  'playtime',
  'usetimefestival',
  'tel',
];
const PET_POLICY_FIELDS = ['contentid', 'acmpyTypeCd', 'acmpyPsblCpam', 'acmpyNeedMtr', 'etcAcmpyInfo'];

/** Cultural facilities report `usetime` as `usetimeculture`, and so on. The file uses the short names. */
function removeCultureSuffixes(item: PublisherRecord): PublisherRecord {
  return mapKeys(item, (_value, fieldName) => fieldName.replace(/culture$/, ''));
}

function createDetailSource(callApi: TourApiClient, service: TourService): DetailSource {
  return {
    descriptionField: 'overview',
    getRevision: (item) => item.modifiedtime ?? '',
    async fetchDetails({ contentid: contentId = '', contenttypeid: contentTypeId = '' }) {
      const common = await callApi(`${service.name}/detailCommon2`, { contentId });
      if (service !== KOREAN_SERVICE) return { ...common.items[0] };

      const introduction = await callApi(`${service.name}/detailIntro2`, { contentId, contentTypeId });
      return removeCultureSuffixes({ ...common.items[0], ...introduction.items[0] });
    },
  };
}

/** Festivals come first: they share the service's quota with places, and expire sooner. */
function listServiceDatasets(callApi: TourApiClient, service: TourService, today: IsoDate): Dataset[] {
  const eventStartDate = addDays(today, -FESTIVAL_HISTORY_DAYS).replaceAll('-', '');
  const detailSource = createDetailSource(callApi, service);
  return [
    {
      fileName: `tourapi/festivals.${service.language}.jsonl`,
      idField: 'contentid',
      nameField: 'title',
      fields: [...COMMON_FIELDS, ...FESTIVAL_FIELDS],
      lists: [(pageNumber) => callApi(`${service.name}/searchFestival2`, { eventStartDate }, pageNumber)],
      detailSource,
    },
    {
      fileName: `tourapi/places.${service.language}.jsonl`,
      idField: 'contentid',
      nameField: 'title',
      fields: [...COMMON_FIELDS, ...CATEGORY_FIELDS, ...VISITOR_FIELDS, 'modifiedtime'],
      // Unlike areaBasedList2, the sync list also reports withdrawn places.
      lists: service.placeTypeIds.map(
        (contentTypeId) => (pageNumber) =>
          callApi(`${service.name}/areaBasedSyncList2`, { contentTypeId }, pageNumber),
      ),
      isExcluded: (item) => item.showflag === '0',
      detailSource,
    },
  ];
}

export function listTourApiDatasets(callApi: TourApiClient, today: IsoDate): Dataset[] {
  return [
    ...SERVICES.flatMap((service) => listServiceDatasets(callApi, service, today)),
    {
      fileName: 'tourapi/pet-policies.jsonl',
      idField: 'contentid',
      fields: PET_POLICY_FIELDS,
      // Without a contentId this endpoint lists every policy.
      lists: [(pageNumber) => callApi(`${KOREAN_SERVICE.name}/detailPetTour2`, {}, pageNumber)],
    },
  ];
}
