import { runInThisContext } from 'node:vm';

/** Jest gives each test file a copy of `process.env`, and `Date` follows only the original. */
const workerEnvironment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = workerEnvironment.TZ;
const formatterSpies: jest.SpyInstance[] = [];

afterEach(() => {
  if (initialTimeZone === undefined) delete workerEnvironment.TZ;
  else workerEnvironment.TZ = initialTimeZone;
  for (const spy of formatterSpies.splice(0)) spy.mockRestore();
});

/** Sets the IANA time zone of `Date` until the end of the test. */
export function setDeviceTimeZone(timeZone: string): void {
  workerEnvironment.TZ = timeZone;
}

function replaceDateFormatter(
  createFormatter: (options?: Intl.DateTimeFormatOptions) => Intl.DateTimeFormat,
): void {
  formatterSpies.push(
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementation((_locales, options) => createFormatter(options)),
  );
  for (const method of ['toLocaleString', 'toLocaleDateString'] as const)
    formatterSpies.push(
      jest.spyOn(Date.prototype, method).mockImplementation(function (this: Date, _locales, options) {
        return createFormatter(options).format(this);
      }),
    );
}

/** Makes locale date formatting print 2025 as 2568 until the end of the test. */
export function setBuddhistCalendar(): void {
  const { DateTimeFormat } = Intl;
  replaceDateFormatter((options) => new DateTimeFormat('th-TH-u-ca-buddhist', options));
}

/** Makes locale date formatting throw until the end of the test. */
export function disableDateFormatting(): void {
  replaceDateFormatter(() => {
    throw new Error('Intl.DateTimeFormat is unavailable');
  });
}
