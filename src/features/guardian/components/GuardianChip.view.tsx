import { GUARDIAN_LEVEL_STYLES } from '../../../components/guardianLevelStyles';
import { Pill } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import type { Strain } from '../strain/strain';

interface GuardianChipViewProps {
  strain: Strain;
  onPress(): void;
}

export function GuardianChipView({
  strain: { level, effort },
  onPress,
}: GuardianChipViewProps) {
  const { t } = useTranslation('guardian');
  const label =
    level === 'unavailable'
      ? t('chip.unavailable')
      : t(effort.status === 'noMaxHeartRate' ? 'chip.needsAge' : 'chip.level', {
          level: t(`levels.${level}`),
        });
  const { icon, tone } = GUARDIAN_LEVEL_STYLES[level];
  return (
    <Pill
      isFloating
      label={label}
      icon={icon}
      tone={tone}
      accessibilityHint={t('chip.hint')}
      onPress={onPress}
    />
  );
}
