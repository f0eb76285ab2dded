import { z } from 'zod';

import { RELEASE_PLACE_THRESHOLD } from '../core/catalog/catalog-release';

const linkHostSchema = z.hostname('expected a host name without a scheme or a path');

const developmentSchema = z.object({
  APP_VARIANT: z.literal('development').optional(),
  EXPO_PUBLIC_API_BASE_URL: z
    .url({ protocol: /^https?$/, error: 'expected an http or https URL' })
    .default('http://127.0.0.1:8787'),
  LINK_HOST: linkHostSchema.default('dapsa.example'),
  GOOGLE_MAPS_ANDROID_API_KEY: z.string().optional(),
  GOOGLE_MAPS_IOS_API_KEY: z.string().optional(),
  APPLE_TEAM_ID: z.string().optional(),
});

const productionSchema = developmentSchema.extend({
  APP_VARIANT: z.literal('production'),
  EXPO_PUBLIC_API_BASE_URL: z.url({ protocol: /^https$/, error: 'expected an https URL' }),
  LINK_HOST: linkHostSchema,
  GOOGLE_MAPS_ANDROID_API_KEY: z.string('expected a Google Maps key'),
  GOOGLE_MAPS_IOS_API_KEY: z.string('expected a Google Maps key'),
  catalogPlaceCount: z.number().gt(RELEASE_PLACE_THRESHOLD, {
    error: ({ input }) =>
      `expected more than ${RELEASE_PLACE_THRESHOLD} places, found ${input}: run content:build with the source directory`,
  }),
});

const environmentSchema = z.discriminatedUnion(
  'APP_VARIANT',
  [developmentSchema, productionSchema],
  'expected "development" or "production"',
);

/** Validates the build's environment variables and reports every fault at once. An empty value is unset. */
export function parseBuildEnvironment(
  variables: Record<string, string | undefined>,
  catalogPlaceCount: number,
): z.infer<typeof environmentSchema> {
  const setVariables = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const result = environmentSchema.safeParse({ ...setVariables, catalogPlaceCount });
  if (!result.success) throw new Error(`Invalid build configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
