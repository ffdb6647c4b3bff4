import type { components } from './schema';

/** Any schema of `server/openapi.yaml` by name, such as `Schemas['ShareRequest']`. */
export type Schemas = components['schemas'];

export type AmenityKind = Schemas['AmenityKind'];
export type AutocompleteRequest = Schemas['AutocompleteRequest'];
export type Corridor = Schemas['Corridor'];
export type CorridorAmenity = Schemas['CorridorAmenity'];
export type ElevationSample = Schemas['ElevationSample'];
export type Exposure = Schemas['Exposure'];
export type Forecast = Schemas['Forecast'];
export type ForecastRequest = Schemas['ForecastRequest'];
export type HourPlan = Schemas['HourPlan'];
export type HourPlanRequest = Schemas['HourPlanRequest'];
export type NearbyRequest = Schemas['NearbyRequest'];
export type Notice = Schemas['Notice'];
export type Persona = Schemas['Persona'];
export type Place = Schemas['Place'];
export type PlaceCategory = Schemas['PlaceCategory'];
export type PolylineRequest = Schemas['PolylineRequest'];
export type Problem = Schemas['Problem'];
export type ProblemCode = Schemas['ProblemCode'];
export type RankedHour = Schemas['RankedHour'];
export type Region = Schemas['Region'];
export type Route = Schemas['Route'];
export type RouteAmenity = Schemas['RouteAmenity'];
export type RoutePlan = Schemas['RoutePlan'];
export type RouteRequest = Schemas['RouteRequest'];
export type SeasonOverride = Schemas['SeasonOverride'];
export type Segment = Schemas['Segment'];
export type StreetSide = Schemas['StreetSide'];
export type Surface = Schemas['Surface'];
export type WayKind = Schemas['WayKind'];
export type WeatherHour = Schemas['WeatherHour'];
export type Weighting = Schemas['Weighting'];
