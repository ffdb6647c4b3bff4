import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Moon from 'lucide-react-native/icons/moon';
import type { Notice } from '../../../api';
import { Banner } from '../../../components/ui';
import { useTranslation } from '../../../i18n';

/** The notices about slopes and steps are shown with the terrain instead. */
const BANNER_NOTICES = [
  { notice: 'sun_down', icon: Moon },
  { notice: 'shade_geometry_only', icon: CloudOff },
  { notice: 'weather_stale', icon: Clock },
] as const satisfies { notice: Notice; icon: LucideIcon }[];

export function PlanNotices({ notices }: { notices: readonly Notice[] }) {
  const { t } = useTranslation('routes');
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
