import axios, { AxiosError } from 'axios';
import { setSession } from '../../src/features/auth';
import { getActiveWalk, getWalkController } from '../../src/features/walk';
import type { Connectivity } from '../../src/platform';
import type { Services } from '../../src/services';
import type { SimulatorHost } from '../simulator/startSimulator';

/** Fails API requests while the simulated network is off. Call it before creating the API clients. */
export function failRequestsWhileOffline(connectivity: Connectivity): void {
  const sendRequest = axios.getAdapter(axios.defaults.adapter);
  axios.defaults.adapter = config =>
    connectivity.isOnline()
      ? sendRequest(config)
      : Promise.reject(
          new AxiosError('Network Error', AxiosError.ERR_NETWORK, config),
        );
}

export function createSimulatorHost(services: Services): SimulatorHost {
  return {
    getActiveRoute() {
      const walk = getActiveWalk(services);
      return walk && { points: walk.legPoints, progressM: walk.legProgressM };
    },
    async signIn(email) {
      const response = await axios.post(`${services.serverUrl}/dev/login`, {
        email,
      });
      await setSession(services, response.data);
    },
    async setForecast(forecast) {
      await axios.put(`${services.serverUrl}/dev/weather`, {
        setting: forecast === 'default' ? 'hot' : String(forecast),
      });
      // A walk fetches its forecast rarely, so it is asked to do so now. An outage makes that reject.
      await getWalkController(services)
        .refreshForecast()
        .catch(() => {});
    },
  };
}
