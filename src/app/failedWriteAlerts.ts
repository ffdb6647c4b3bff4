import { showToast } from '../components/ui';
import { t } from '../i18n';
import type { Services } from '../services';
import { getRecordStorage } from '../storage';

/** Reports failed writes, and retries them on request and whenever the app becomes visible. */
export function startFailedWriteAlerts(services: Services): void {
  const { status, retryFailedWrites } = getRecordStorage(services);

  function showAlert() {
    showToast({
      message: t('failedWrite'),
      isError: true,
      action: { label: t('tryAgain'), onPress: retryWrites },
    });
  }

  async function retryWrites() {
    await retryFailedWrites();
    if (status.getState().hasFailedWrites) {
      showAlert();
    }
  }

  status.subscribe((current, previous) => {
    if (current.hasFailedWrites && !previous.hasFailedWrites) {
      showAlert();
    }
  });
  services.appVisibility.subscribe(isVisible => {
    if (isVisible) {
      retryWrites();
    }
  });
}
