import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Flag from 'lucide-react-native/icons/flag';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ActivityIndicator } from 'react-native';
import { EmptyState, Header, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useTheme } from '../../../theme';
import { LiveWalk } from '../components/LiveWalk';
import { describeOutcome, type ViewerOutcome } from '../viewer/describeViewer';
import type { ViewerState } from '../viewer/followShare';

const OUTCOME_ICONS: Record<ViewerOutcome, LucideIcon | undefined> = {
  loading: undefined,
  arrived: CircleCheck,
  ended: Flag,
  revoked: Link2Off,
  expired: Clock,
  abandoned: TriangleAlert,
  unknown: Link2Off,
  unreachable: CloudOff,
};

export interface ShareViewerViewProps {
  state: ViewerState;
  nowMs: number;
  onBack: () => void;
}

export function ShareViewerView({
  state,
  nowMs,
  onBack,
}: ShareViewerViewProps) {
  const { t } = useTranslation(['sharing', 'common']);
  const { colors } = useTheme();
  if (state.phase === 'live') {
    return <LiveWalk state={state} nowMs={nowMs} onBack={onBack} />;
  }
  const { outcome, ...text } = describeOutcome(state);
  const isFinal = state.phase === 'ended' || state.phase === 'unknown';
  return (
    <Screen header={<Header title={t('viewer.title')} onBack={onBack} />}>
      <EmptyState
        {...text}
        icon={OUTCOME_ICONS[outcome]}
        illustration={
          outcome === 'loading' && (
            <ActivityIndicator size="large" color={colors.primary} />
          )
        }
        action={
          isFinal ? { label: t('common:done'), onPress: onBack } : undefined
        }
      />
    </Screen>
  );
}
