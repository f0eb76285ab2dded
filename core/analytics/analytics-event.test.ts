import fc from 'fast-check';

import { analyticsEventSchema, createAnalyticsEvent } from './analytics-event';

const installId = '3f2b8c1e-5a4d-4e6f-9b7a-0c1d2e3f4a5b';

describe('createAnalyticsEvent', () => {
  it('keeps only the rounded coordinates of a location fix', () => {
    const fix = { lat: 37.5796, lng: 126.977, accuracyM: 5 };

    expect(createAnalyticsEvent(installId, fix)).toStrictEqual({ installId, lat: 37.6, lng: 127 });
  });

  it('omits an unknown location', () => {
    expect(createAnalyticsEvent(installId, null)).toStrictEqual({ installId });
  });
});

describe('analyticsEventSchema', () => {
  it('rounds a precise location', () => {
    const event = analyticsEventSchema.parse({ installId, lat: -23.5505, lng: -46.6333 });

    expect(event).toEqual({ installId, lat: -23.6, lng: -46.6 });
  });

  it('leaves every created event unchanged', () => {
    const locations = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lng: fc.double({ min: -180, max: 180, noNaN: true }),
    });

    fc.assert(
      fc.property(locations, (location) => {
        const event = createAnalyticsEvent(installId, location);

        expect(analyticsEventSchema.parse(event)).toEqual(event);
      }),
    );
  });

  it.each([
    ['an installId that is not a UUID', { installId: 'user@example.com' }],
    ['an unknown field', { installId, deviceName: 'Phone' }],
    ['lat without lng', { installId, lat: 37.5 }],
    ['lat out of range', { installId, lat: 90.1, lng: 127 }],
    ['coordinates as strings', { installId, lat: '37.5', lng: '127' }],
  ])('rejects %s', (_description, body) => {
    expect(analyticsEventSchema.safeParse(body).success).toBe(false);
  });
});
