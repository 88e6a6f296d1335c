import axios, { type AxiosError, type AxiosResponse } from 'axios';
import qs from 'qs';
import { create } from 'zustand';
import { setClockOffset } from '../lib/serverClock';
import { toApiError } from './ApiError';
import type { ErrorResponse } from './generated';
import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export interface ApiOptions {
  baseUrl: string;
  getToken(): string | null;
  onUnauthorized(): void;
}

/** False from a request that got no response until one that gets any. */
export const useReachability = create(() => ({ isReachable: true }));

export function configureApi({ baseUrl, getToken, onUnauthorized }: ApiOptions): void {
  const instance = axios.create();
  instance.interceptors.response.use(
    response => {
      recordResponse(response);
      return response;
    },
    (error: AxiosError<ErrorResponse>) => {
      if (error.response) {
        recordResponse(error.response);
      } else if (!axios.isCancel(error)) {
        useReachability.setState({ isReachable: false });
      }
      // A late response to an earlier session's request must not end the current session.
      if (error.response?.status === 401 && error.config?.headers.Authorization === `Bearer ${getToken()}`) {
        onUnauthorized();
      }
      throw toApiError(error);
    },
  );
  client.setConfig({
    axios: instance,
    baseURL: baseUrl,
    auth: () => getToken() ?? undefined,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: params => qs.stringify(params, { arrayFormat: 'repeat', skipNulls: true }),
  });
}

export function toApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}

export async function readData<Data>(request: Promise<{ data: Data }>): Promise<Data> {
  return (await request).data;
}

function recordResponse({ headers }: AxiosResponse): void {
  if (!useReachability.getState().isReachable) {
    useReachability.setState({ isReachable: true });
  }
  if (headers.date) {
    setClockOffset(Date.parse(headers.date) - Date.now());
  }
}
