import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Satellite from 'lucide-react-native/icons/satellite';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { Pill } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { ActiveWalk } from '../controller/activeWalk';

const CONNECTION_STYLES = {
  saving: { icon: CloudDownload, tone: 'neutral' },
  ready: { icon: CircleCheck, tone: 'success' },
  incomplete: { icon: CloudOff, tone: 'warning' },
  offline: { icon: CloudOff, tone: 'neutral' },
  offlineWithoutCorridor: { icon: CloudOff, tone: 'warning' },
} as const;

export type ConnectionStatus = keyof typeof CONNECTION_STYLES;

interface StatusPillsProps {
  walk: ActiveWalk;
  /** Null when there is nothing to report. */
  connectionStatus: ConnectionStatus | null;
}

export function StatusPills({ walk, connectionStatus }: StatusPillsProps) {
  const { t } = useTranslation('walk');
  return (
    <>
      {walk.returnTarget && (
        <Pill
          isFloating
          tone="primary"
          icon={Undo2}
          label={t(`pills.returning.${walk.returnTarget}`)}
        />
      )}
      {walk.gpsStatus === 'weak' && (
        <Pill
          isFloating
          tone="warning"
          icon={Satellite}
          label={t('pills.weakGps')}
        />
      )}
      {connectionStatus && (
        <Pill
          isFloating
          {...CONNECTION_STYLES[connectionStatus]}
          label={t(`pills.${connectionStatus}`)}
        />
      )}
    </>
  );
}
