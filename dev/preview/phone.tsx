import './device/emulation';

import { App } from '../../src/app/App';
import { startApp } from '../../src/app/startApp';
import { getActiveWalk, getWalkController } from '../../src/features/walk';
import { createApiServices } from '../../src/services';
import { startSimulator } from '../simulator/startSimulator';
import { Device } from './device/Device';
import { createPageRoot, SERVER_URL } from './environment';
import { createPreviewPlatform } from './platform';

const platform = createPreviewPlatform();
const services = { ...platform, ...createApiServices(SERVER_URL) };

startSimulator(platform, {
  getActiveRoute() {
    const walk = getActiveWalk(services);
    return walk && { points: walk.legPoints, progressM: walk.legProgressM };
  },
  async setForecast(forecast) {
    await fetch(`${SERVER_URL}/dev/weather`, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        setting: forecast === 'default' ? 'hot' : String(forecast),
      }),
    });
    await getWalkController(services).refreshForecast();
  },
});
startApp(services);

createPageRoot().render(
  <Device>
    <App services={services} />
  </Device>,
);
