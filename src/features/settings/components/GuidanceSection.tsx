import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Clock from 'lucide-react-native/icons/clock';
import Ruler from 'lucide-react-native/icons/ruler';
import Volume from 'lucide-react-native/icons/volume-2';
import { StyleSheet, View } from 'react-native';
import {
  Banner,
  Chip,
  ListCard,
  ListRow,
  ModalSheet,
  SectionHeader,
  SwitchRow,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatHourOfDay } from '../../../lib/format';
import { spacing, useIsLargeText } from '../../../theme';
import { UNIT_SYSTEMS } from '../../profile';
import { OptionSheet } from './OptionSheet';
import { getSheetProps, type ProfileSectionProps } from './sectionProps';

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

export interface NoticeProps {
  /** The notice is on, but the system does not allow notifications. */
  isNoticeBlocked: boolean;
  onNoticeChange: (isOn: boolean) => void;
  onOpenSystemSettings: () => void;
}

export function GuidanceSection(props: ProfileSectionProps & NoticeProps) {
  const { t } = useTranslation(['settings', 'profile', 'common']);
  const isLargeText = useIsLargeText();
  const {
    profile,
    isNoticeBlocked,
    onProfileChange,
    onOpenSheetChange,
    onNoticeChange,
    onOpenSystemSettings,
  } = props;
  return (
    <>
      <SectionHeader title={t('guidance.title')} />
      <ListCard>
        <ListRow
          icon={Ruler}
          title={t('guidance.units')}
          value={t(`profile:units.${profile.units}`)}
          onPress={() => onOpenSheetChange('units')}
        />
        <SwitchRow
          icon={Volume}
          title={t('guidance.voice')}
          subtitle={t('guidance.voiceHint')}
          value={profile.voiceOn}
          onValueChange={voiceOn => onProfileChange({ voiceOn })}
        />
        <SwitchRow
          icon={Bell}
          title={t('notice.title')}
          subtitle={t('notice.hint')}
          value={profile.isDailyNoticeOn}
          onValueChange={onNoticeChange}
        />
        {profile.isDailyNoticeOn && (
          <ListRow
            icon={Clock}
            title={t('notice.time')}
            value={formatHourOfDay(profile.dailyNoticeHour)}
            onPress={() => onOpenSheetChange('noticeHour')}
          />
        )}
      </ListCard>
      {isNoticeBlocked && (
        <Banner
          tone="warning"
          icon={BellOff}
          message={t('notice.blocked')}
          action={{
            label: t('common:openSettings'),
            onPress: onOpenSystemSettings,
          }}
        />
      )}
      <OptionSheet
        {...getSheetProps(props, 'units')}
        title={t('guidance.units')}
        options={UNIT_SYSTEMS.map(value => ({
          value,
          icon: Ruler,
          title: t(`profile:units.${value}`),
          subtitle: t(`profile:unitDescriptions.${value}`),
        }))}
        value={profile.units}
        onChange={units => onProfileChange({ units })}
      />
      <ModalSheet
        {...getSheetProps(props, 'noticeHour')}
        title={t('notice.time')}
      >
        <View
          role="radiogroup"
          aria-label={t('notice.time')}
          style={styles.hours}
        >
          {HOURS.map(hour => (
            <Chip
              key={hour}
              label={formatHourOfDay(hour)}
              isSelected={hour === profile.dailyNoticeHour}
              onPress={() => {
                onProfileChange({ dailyNoticeHour: hour });
                onOpenSheetChange(null);
              }}
              style={[styles.hour, isLargeText && styles.wideHour]}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  hours: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  hour: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0 },
  wideHour: { flexBasis: '40%' },
});
