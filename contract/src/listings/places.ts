import { z } from 'zod';
import { createTextSchema, pageQuerySchema } from '../core';

const latitudeMessage = 'A latitude is a number from -90 to 90.';
const longitudeMessage = 'A longitude is a number from -180 to 180.';

export const positionSchema = z.object({
  lat: z.number(latitudeMessage).min(-90, latitudeMessage).max(90, latitudeMessage),
  lng: z.number(longitudeMessage).min(-180, longitudeMessage).max(180, longitudeMessage),
});
export type Position = z.infer<typeof positionSchema>;

export const positionQuerySchema = z.object({
  lat: z.coerce.number<number>(latitudeMessage).pipe(positionSchema.shape.lat),
  lng: z.coerce.number<number>(longitudeMessage).pipe(positionSchema.shape.lng),
});

/** A city as a person types it, such as "ann arbor" or "Berlin, Germany". */
export const typedCitySchema = createTextSchema({
  maxLength: 150,
  requiredMessage: 'Choose a city.',
});

/** Only the label of a US city ends in a state code. */
export function isUsCity(cityLabel: string): boolean {
  return /, [A-Z]{2}$/.test(cityLabel);
}

export const placeKindSchema = z.enum(['city', 'zip', 'campus', 'neighborhood']);
export type PlaceKind = z.infer<typeof placeKindSchema>;

export const placeSchema = z.object({
  kind: placeKindSchema,
  label: z.string(),
  /** The label of the city that the place is in. */
  city: z.string(),
  lat: z.number(),
  lng: z.number(),
});
export type Place = z.infer<typeof placeSchema>;

/** Distances are measured from `lat` and `lng`, or else from the centre of `city`. */
export const originQuerySchema = positionQuerySchema.extend({ city: typedCitySchema }).partial();
export type OriginQuery = z.infer<typeof originQuerySchema>;

const searchTextSchema = createTextSchema({ maxLength: 150 }).default('');

export const placeQuerySchema = pageQuerySchema.extend({
  q: searchTextSchema,
  kind: placeKindSchema.optional(),
  ...originQuerySchema.shape,
});
export type PlaceQuery = z.infer<typeof placeQuerySchema>;

export const neighborhoodSchema = positionSchema.extend({ name: z.string() });
export type Neighborhood = z.infer<typeof neighborhoodSchema>;

export const neighborhoodQuerySchema = pageQuerySchema.extend({
  city: typedCitySchema,
  q: searchTextSchema,
});
export type NeighborhoodQuery = z.infer<typeof neighborhoodQuerySchema>;

const CITY_RADIUS_KM = 50;
const KM_PER_DEGREE = 111.195;

/** The planar distance, which is exact enough within a few hundred kilometres. */
export function measureDistanceKm(from: Position, to: Position): number {
  const longitudeScale = Math.cos((to.lat * Math.PI) / 180);
  return Math.hypot(from.lat - to.lat, (from.lng - to.lng) * longitudeScale) * KM_PER_DEGREE;
}

/** Whether `position` is within 50 km of `cityCenter`. */
export function isWithinCity(position: Position, cityCenter: Position): boolean {
  return measureDistanceKm(position, cityCenter) <= CITY_RADIUS_KM;
}
