import type { AxiosInstance } from 'axios';
import { postJson } from './httpClient';
import type {
  Forecast,
  ForecastRequest,
  HourPlan,
  HourPlanRequest,
} from './types';

export interface WeatherSource {
  getForecast(
    request: ForecastRequest,
    signal?: AbortSignal,
  ): Promise<Forecast>;
  rankHours(request: HourPlanRequest, signal?: AbortSignal): Promise<HourPlan>;
}

export function createWeatherSource(http: AxiosInstance): WeatherSource {
  return {
    getForecast: (request, signal) =>
      postJson(http, '/forecast', request, signal),
    rankHours: (request, signal) => postJson(http, '/planner', request, signal),
  };
}
