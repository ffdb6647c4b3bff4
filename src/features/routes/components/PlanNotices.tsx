import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ApiErrorCode, Notice } from '../../../api';
import { Banner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDay, formatTime } from '../../../lib/format';
import type { Freshness } from '../hooks/usePreviewChoices';

/** The notices about slopes and steps are shown with the terrain instead. */
const BANNER_NOTICES = [
  { notice: 'sun_down', icon: Moon },
  { notice: 'shade_geometry_only', icon: CloudOff },
  { notice: 'weather_stale', icon: Clock },
] as const satisfies { notice: Notice; icon: LucideIcon }[];

function getStoredCause(errorCode: ApiErrorCode) {
  if (errorCode === 'route_not_matched' || errorCode === 'outside_coverage') {
    return 'changed';
  }
  return errorCode === 'unreachable' ? 'unreachable' : 'failed';
}

interface PlanNoticesProps {
  notices: readonly Notice[];
  freshness: Freshness;
  nowMs: number;
  onRetry: () => void;
}

export function PlanNotices({
  notices,
  freshness,
  nowMs,
  onRetry,
}: PlanNoticesProps) {
  const { t } = useTranslation(['routes', 'common']);
  if (freshness.status === 'updating') {
    return (
      <Banner tone="neutral" icon={RefreshCw} message={t('preview.updating')} />
    );
  }
  if (freshness.status === 'stored') {
    const { storedAtMs, errorCode } = freshness;
    const cause = getStoredCause(errorCode);
    return (
      <Banner
        tone={cause === 'changed' ? 'warning' : 'neutral'}
        icon={cause === 'unreachable' ? WifiOff : undefined}
        title={t('notices.stored.title', {
          day: formatDay(storedAtMs, nowMs),
          time: formatTime(storedAtMs),
        })}
        message={t(`notices.stored.${cause}`)}
        action={
          cause === 'changed'
            ? undefined
            : { label: t('common:tryAgain'), onPress: onRetry }
        }
      />
    );
  }
  return BANNER_NOTICES.filter(({ notice }) => notices.includes(notice)).map(
    ({ notice, icon }) => (
      <Banner
        key={notice}
        tone="neutral"
        icon={icon}
        title={t(`notices.${notice}.title`)}
        message={t(`notices.${notice}.message`)}
      />
    ),
  );
}
