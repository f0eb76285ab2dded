import { setImmediate } from 'node:timers/promises';

import { addDays, DAY_MS } from '@/core/calendar/korea-date';
import { getMonthDay, parseMonthDay } from '@/core/calendar/month-day';
import { selectWidgetEvent } from '@/core/widget/widget-data';
import { fillLanguages } from '@/dev/testing/catalog-fixture';
import { createHistoryEvent } from '@/dev/testing/history-fixture';
import { createTestServices, installTestCatalog } from '@/dev/testing/test-runtime';
import { prepareCatalog } from '@/features/catalog-install/utils/prepare-catalog';
import { createRuntime } from '@/services/runtime/runtime';

import { registerWidgetTask } from './widget-task';

const TREATY = createHistoryEvent({
  title: 'Treaty',
  texts: {
    ...fillLanguages({ title: 'Treaty', summary: 'Signed.' }),
    ko: { title: '조약', summary: '체결.' },
  },
});

/** The fakes settle in microtasks, so a queued sync has finished by the next macrotask. */
const waitForSync = () => setImmediate();

async function startProcess(services) {
  const runtime = createRuntime(services);
  registerWidgetTask(runtime);
  await prepareCatalog(runtime);
  await waitForSync();
  return runtime;
}

function createDevice(historyEvents = [TREATY], options = {}) {
  return createTestServices({ catalog: { historyEvents }, ...options });
}

const getWidgetData = (services) => services.widget.store.getState().data;

it('supplies a message in the device language before the first launch', () => {
  const services = createDevice([TREATY], { languageTags: ['es-MX'] });

  registerWidgetTask(createRuntime(services));

  expect(getWidgetData(services)).toEqual({
    heading: 'Tal día como hoy',
    emptyMessage: 'Abre Dapsa para ver qué pasó este día.',
    events: {},
  });
});

it('writes the first event of a day after install', async () => {
  const services = createDevice([TREATY, createHistoryEvent({ title: 'Minor' })]);

  await startProcess(services);

  expect(getWidgetData(services).events).toEqual({
    '01-08': { dateLabel: 'Jan 8', year: 1950, title: 'Treaty', summary: 'Signed.' },
  });
});

it('labels a lunar date', async () => {
  const services = createDevice([{ ...TREATY, year: 660, calendar: 'lunar' }]);

  await startProcess(services);

  expect(getWidgetData(services).events['01-08'].dateLabel).toBe('Lunar 1/8');
});

it.each([
  ['three midnights', '2027-01-08T15:00:00Z', ['01-08', '01-09', '01-10', '01-11']],
  ['New Year', '2027-12-30T15:00:00Z', ['12-30', '12-31', '01-01', '01-02']],
  ['29 February', '2028-02-27T15:00:00Z', ['02-27', '02-28', '02-29', '03-01']],
  ['the end of a common February', '2027-02-27T15:00:00Z', ['02-27', '02-28', '03-01', '03-02']],
])(
  'has the event of each day while the app stays closed over %s',
  async (_description, firstMidnight, expectedTitles) => {
    const monthDays = Array.from({ length: 366 }, (_, index) => getMonthDay(addDays('2024-01-01', index)));
    const services = createDevice(
      monthDays.map((title) => createHistoryEvent({ title, ...parseMonthDay(title) })),
    );
    await startProcess(services);

    const titles = [-1, 0, DAY_MS, 2 * DAY_MS].map(
      (offsetMs) => selectWidgetEvent(getWidgetData(services), Date.parse(firstMidnight) + offsetMs).title,
    );

    expect(titles).toEqual(expectedTitles);
  },
);

it('rewrites the data after a language change', async () => {
  const services = createDevice();
  const runtime = await startProcess(services);

  await runtime.settings.update({ language: 'ko' });
  await waitForSync();

  expect(getWidgetData(services)).toMatchObject({
    heading: '오늘의 역사',
    events: { '01-08': { title: '조약' } },
  });
});

it('rewrites the data in the stored language after an update without a React tree', async () => {
  const services = createDevice([TREATY], { settings: { language: 'ko' } });
  const runtime = createRuntime(services);
  registerWidgetTask(runtime);

  await installTestCatalog(runtime, { contentVersion: 2, historyEvents: [{ ...TREATY, year: 1951 }] });
  await waitForSync();

  expect(getWidgetData(services).events['01-08']).toMatchObject({ year: 1951, title: '조약' });
});

it('does not rewrite current data after a restart', async () => {
  const services = createDevice();
  const writeData = jest.spyOn(services.widget, 'writeData');
  await startProcess(services);

  await startProcess(services);

  expect(writeData).toHaveBeenCalledTimes(1);
});

it('retries a failed write on resume', async () => {
  const services = createDevice();
  jest.spyOn(services.widget, 'writeData').mockRejectedValueOnce(new Error('Storage is full'));
  await startProcess(services);
  expect(getWidgetData(services).events).toEqual({});

  services.appState.setActive(true);
  await waitForSync();

  expect(getWidgetData(services).events['01-08'].title).toBe('Treaty');
});
