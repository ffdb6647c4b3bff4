import { isDailyNotice } from '../features/planner';
import type { Services } from '../services';
import { navigateWhenReady } from './navigationRef';

export function startNoticeNavigation(services: Services): void {
  services.notifications.subscribeToPresses(({ notificationId }) => {
    if (isDailyNotice(notificationId))
      navigateWhenReady(services, 'HourPlanner');
  });
}
