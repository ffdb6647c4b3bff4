import Clock from 'lucide-react-native/icons/clock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDay, formatTime } from '../../../lib/format';
import type { Freshness } from '../freshness';

interface FreshnessNoticeProps {
  freshness: Freshness;
  nowMs: number;
  onRetry: () => void;
  onUpdate: () => void;
}

/** Says why the figures on screen may not hold. Renders nothing when they are current. */
export function FreshnessNotice({
  freshness,
  nowMs,
  onRetry,
  onUpdate,
}: FreshnessNoticeProps) {
  const { t } = useTranslation(['routes', 'common']);
  switch (freshness.status) {
    case 'current':
      return null;
    case 'updating':
      return (
        <Banner
          tone="neutral"
          icon={RefreshCw}
          message={t('preview.updating')}
        />
      );
    case 'outdated':
      return (
        <Banner
          icon={Clock}
          title={t('notices.outdated.title')}
          message={t('notices.outdated.message')}
          action={{ label: t('notices.outdated.action'), onPress: onUpdate }}
        />
      );
    case 'stored': {
      const { storedAtMs, cause } = freshness;
      const storedAt = {
        day: formatDay(storedAtMs, nowMs),
        time: formatTime(storedAtMs),
      };
      return cause === 'steps' || cause === 'changed' ? (
        <Banner
          tone={cause === 'steps' ? 'danger' : 'warning'}
          title={t(`notices.${cause}.title`)}
          message={t(`notices.${cause}.message`, storedAt)}
        />
      ) : (
        <Banner
          tone="neutral"
          icon={cause === 'unreachable' ? WifiOff : undefined}
          title={t('notices.stored.title', storedAt)}
          message={t(`notices.stored.${cause}`)}
          action={{ label: t('common:tryAgain'), onPress: onRetry }}
        />
      );
    }
  }
}
