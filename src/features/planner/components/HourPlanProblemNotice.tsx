import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import LocateOff from 'lucide-react-native/icons/locate-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import RouteOff from 'lucide-react-native/icons/route-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Banner, EmptyState } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { HourPlanProblem } from '../useHourPlan';

const PROBLEM_ICONS: Record<HourPlanProblem, LucideIcon> = {
  locationOff: LocateOff,
  noPosition: LocateOff,
  outsideCoverage: MapPinOff,
  routeChanged: RouteOff,
  offline: WifiOff,
  failed: CloudOff,
};

interface HourPlanProblemNoticeProps {
  problem: HourPlanProblem;
  layout: 'banner' | 'screen';
  onRetry(): void;
  onPlanRoute(): void;
}

export function HourPlanProblemNotice({
  problem,
  layout,
  onRetry,
  onPlanRoute,
}: HourPlanProblemNoticeProps) {
  const { t } = useTranslation(['planner', 'common', 'routes']);
  const Notice = layout === 'banner' ? Banner : EmptyState;
  const retryLabel =
    problem === 'locationOff'
      ? t('routes:status.allowLocation')
      : t('common:tryAgain');
  const needsAnotherRoute =
    problem === 'outsideCoverage' || problem === 'routeChanged';
  return (
    <Notice
      icon={PROBLEM_ICONS[problem]}
      title={t(`problems.${problem}.title`)}
      message={t(`problems.${problem}.message`)}
      action={
        needsAnotherRoute
          ? { label: t('planRoute'), onPress: onPlanRoute }
          : { label: retryLabel, onPress: onRetry }
      }
    />
  );
}
