import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Flag from 'lucide-react-native/icons/flag';
import House from 'lucide-react-native/icons/house';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import SearchX from 'lucide-react-native/icons/search-x';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Smartphone from 'lucide-react-native/icons/smartphone';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import X from 'lucide-react-native/icons/x';
import type { ComponentProps } from 'react';
import { ActivityIndicator } from 'react-native';
import { t } from '../../../../i18n';
import { formatDuration, type Units } from '../../../../lib/format';
import { RoundButton } from '../components/RoundButton';
import { WristDialog, WristPage } from '../components/WristPage';
import { colors, WristText } from '../components/WristText';
import type { Notice } from '../wristController';
import { formatTotals } from './ReadyScreen';

export function ProgressScreen({ label }: { label: string }) {
  return (
    <WristPage>
      <ActivityIndicator size="large" color={colors.primary} />
      <WristText variant="bodyStrong" aria-live="polite">
        {label}
      </WristText>
    </WristPage>
  );
}

interface QuestionProps {
  onConfirm: () => void;
  onCancel: () => void;
}

export function ReturnPrompt({ onConfirm, onCancel }: QuestionProps) {
  return (
    <WristDialog
      icon={ShieldAlert}
      iconColor="heat"
      title={t('guardian:prompt.title')}
      message={t('ui:disclaimer')}
      isCompact
    >
      <RoundButton
        icon={X}
        label={t('guardian:prompt.dismiss')}
        onPress={onCancel}
      />
      <RoundButton
        icon={Check}
        variant="primary"
        label={t('guardian:prompt.accept')}
        onPress={onConfirm}
      />
    </WristDialog>
  );
}

const CONFIRMATION_STYLES = {
  endConfirmation: { icon: Flag, tone: 'danger' },
  homeConfirmation: { icon: House, tone: 'primary' },
} as const;

interface ConfirmationProps extends QuestionProps {
  type: keyof typeof CONFIRMATION_STYLES;
}

/** Guards an action that cannot be undone. */
export function Confirmation({ type, onConfirm, onCancel }: ConfirmationProps) {
  const texts = t(`wearable:${type}`, { returnObjects: true });
  const { icon, tone } = CONFIRMATION_STYLES[type];
  // End and Home are on the right, so a double tap on either lands on Keep going.
  return (
    <WristDialog
      icon={icon}
      iconColor={tone}
      title={texts.title}
      message={texts.message}
    >
      <RoundButton
        icon={Check}
        variant={tone}
        label={texts.confirm}
        onPress={onConfirm}
      />
      <RoundButton icon={X} label={texts.cancel} onPress={onCancel} />
    </WristDialog>
  );
}

const FAILURE_ICONS = {
  failed: CircleAlert,
  needs_phone: Smartphone,
  offline: WifiOff,
  nothing_nearby: SearchX,
};

function describeNotice(
  notice: Notice,
  units: Units,
): ComponentProps<typeof WristDialog> {
  switch (notice.status) {
    case 'stop_added':
      return {
        icon: MapPinCheck,
        iconColor: 'success',
        title: notice.name,
        message:
          notice.addedDurationS > 0
            ? t('wearable:notices.stopAdded', {
                duration: formatDuration(notice.addedDurationS),
              })
            : t('stops:result.onTheWay'),
      };
    case 'walk_ended':
      return {
        icon: Flag,
        iconColor: 'success',
        title: t('wearable:notices.walkEnded'),
        message: formatTotals(notice.walk, units),
      };
    default:
      return {
        icon: FAILURE_ICONS[notice.status],
        iconColor: 'warning',
        ...t(`wearable:notices.${notice.status}`, { returnObjects: true }),
      };
  }
}

interface NoticeScreenProps {
  notice: Notice;
  units: Units;
  onDismiss: () => void;
}

export function NoticeScreen({ notice, units, onDismiss }: NoticeScreenProps) {
  return (
    <WristDialog {...describeNotice(notice, units)}>
      <RoundButton
        icon={Check}
        variant="primary"
        label={t('wearable:ok')}
        onPress={onDismiss}
      />
    </WristDialog>
  );
}
