import { json } from 'node:stream/consumers';

import { createUpdateFixture } from '@/dev/testing/update-fixture';

it('sends only the InstallId of the check and a location rounded on the device', async () => {
  const { server, updater } = await createUpdateFixture({ position: { lat: 35.7901, lng: 129.3321 } });
  const requestBodies = [];
  server.routeOverrides.events = async (request, response) => {
    requestBodies.push(await json(request));
    response.sendStatus(204);
  };

  await updater.updateIfDue();

  const installId = new URL(server.requestUrls.latest[0], server.url).searchParams.get('installId');
  expect(requestBodies).toEqual([{ installId, lat: 35.8, lng: 129.3 }]);
});

it('reads no location without permission', async () => {
  const { server, services, updater } = await createUpdateFixture({ locationStatus: 'denied' });
  const getLastKnownFix = jest.spyOn(services.location, 'getLastKnownFix');

  await updater.updateIfDue();

  expect(getLastKnownFix).not.toHaveBeenCalled();
  expect(server.events).toEqual([{ installId: expect.any(String) }]);
});

it('checks without an event when analyticsOn is false', async () => {
  const { server, updater } = await createUpdateFixture({ settings: { analyticsOn: false } });

  await updater.updateIfDue();

  expect(server.requestUrls).toMatchObject({ latest: [expect.any(String)], events: [] });
});

it.each([
  ['is refused', (_request, response) => response.sendStatus(503)],
  ['loses its connection', (_request, response) => response.destroy()],
  ['gets no response', () => undefined],
])('updates when the event %s', async (_name, handler) => {
  const { server, updater } = await createUpdateFixture();
  await server.publishCatalog({ contentVersion: 2 });
  server.routeOverrides.events = handler;

  expect(await updater.updateNow()).toEqual({ status: 'updated' });
});

it('updates when the location never arrives', async () => {
  const { server, services, updater } = await createUpdateFixture();
  await server.publishCatalog({ contentVersion: 2 });
  jest.spyOn(services.location, 'getLastKnownFix').mockReturnValue(new Promise(() => undefined));

  expect(await updater.updateNow()).toEqual({ status: 'updated' });
});

it('sends no event when Wi-Fi is lost while the location is read', async () => {
  const { server, services, updater } = await createUpdateFixture();
  jest.spyOn(services.location, 'getLastKnownFix').mockImplementation(async () => {
    services.network.setConnectionType('metered');
    return null;
  });

  await updater.updateIfDue();

  expect(server.requestUrls.events).toEqual([]);
});
