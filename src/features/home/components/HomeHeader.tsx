import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Sun from 'lucide-react-native/icons/sun';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import { StyleSheet, View } from 'react-native';
import { Header, Pill, Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatLongDate } from '../../../lib/format';
import { spacing, useIsLargeText, useIsNarrow } from '../../../theme';

const SEASON_PILLS = {
  summer: { icon: TreeDeciduous, tone: 'primary' },
  winter: { icon: Sun, tone: 'warning' },
  neutral: { icon: CloudSun, tone: 'success' },
} as const;

function getPartOfDay(timeMs: number) {
  const hour = new Date(timeMs).getHours();
  if (hour >= 18 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

interface HomeHeaderProps {
  nowMs: number;
  /** Undefined while it is unknown. */
  season?: keyof typeof SEASON_PILLS;
}

export function HomeHeader({ nowMs, season }: HomeHeaderProps) {
  const { t } = useTranslation('home');
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const date = formatLongDate(nowMs);
  const greeting = t(`greetings.${getPartOfDay(nowMs)}`);
  const pill = season && (
    <Pill {...SEASON_PILLS[season]} label={t(`seasons.${season}`)} />
  );
  if (!isNarrow || isLargeText) {
    return <Header eyebrow={date} title={greeting} trailing={pill} />;
  }
  return (
    <View>
      <View style={styles.dateRow}>
        <Text variant="detail" color="textSecondary" style={styles.date}>
          {date}
        </Text>
        {pill}
      </View>
      <Text role="heading" variant="largeTitle">
        {greeting}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  dateRow: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  date: { flex: 1 },
});
