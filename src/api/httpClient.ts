import axios, { type AxiosInstance, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { ApiError } from './apiError';
import type { Problem } from './types';

/** A request that takes longer is treated as unreachable. */
export const REQUEST_TIMEOUT_MS = 8_000;

const problemSchema = z.object({ code: z.string(), status: z.number() });

function isProblem(body: unknown): body is Problem {
  return problemSchema.safeParse(body).success;
}

function rejectWithApiError(error: unknown): never {
  if (axios.isCancel(error)) {
    throw error;
  }
  const body: unknown = axios.isAxiosError(error) ? error.response?.data : null;
  throw new ApiError(isProblem(body) ? body : null);
}

/** Creates the axios client for `serverUrl`. Its requests reject with an `ApiError`. */
export function createHttpClient(serverUrl: string): AxiosInstance {
  const http = axios.create({
    baseURL: serverUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    // A captive portal answers 200 with HTML, which must fail instead of reaching a screen as data.
    transitional: { silentJSONParsing: false },
  });
  http.interceptors.response.use(undefined, rejectWithApiError);
  return http;
}

export async function postJson<Response>(
  http: AxiosInstance,
  path: string,
  body: object,
  signal?: AbortSignal,
): Promise<Response> {
  const response = await http.post<Response>(path, body, { signal });
  return response.data;
}

export function authorizeRequest(sessionToken: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${sessionToken}` } };
}
