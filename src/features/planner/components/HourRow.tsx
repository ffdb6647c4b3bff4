import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { View } from 'react-native';
import type { RankedHour } from '../../../api';
import { Icon, Text, Touchable } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDay,
  formatHour,
  formatTemperature,
  type Units,
} from '../../../lib/format';
import {
  createStyles,
  radius,
  spacing,
  useIsLargeText,
  useIsNarrow,
  type ColorName,
} from '../../../theme';
import { isWet } from '../bestHour';
import {
  describeLight,
  describeRain,
  describeWeather,
  getLightShare,
  joinPhrases,
} from '../hourText';

const PARTLY_CLOUDY_PCT = 30;
const OVERCAST_PCT = 75;
/** Two digits fit the rank's disc up to this scale. */
const MAX_RANK_FONT_SCALE = 1.6;

function getSkyIcon(hour: RankedHour): { icon: LucideIcon; color: ColorName } {
  const cloudPct = hour.weather?.cloudPct ?? 0;
  if (isWet(hour))
    return {
      icon: hour.weather?.isThunderstorm ? CloudLightning : CloudRain,
      color: 'cold',
    };
  if (!hour.isDaylight) return { icon: Moon, color: 'textSecondary' };
  if (cloudPct >= OVERCAST_PCT) return { icon: Cloud, color: 'textSecondary' };
  return { icon: cloudPct >= PARTLY_CLOUDY_PCT ? CloudSun : Sun, color: 'sun' };
}

interface HourRowProps {
  hour: RankedHour;
  nowMs: number;
  units: Units;
  onPress(): void;
}

export function HourRow({ hour, nowMs, units, onPress }: HourRowProps) {
  const { t } = useTranslation('planner');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const { rank, weather } = hour;
  const timeMs = Date.parse(hour.time);
  const time = timeMs <= nowMs ? t('now') : formatHour(timeMs);
  const day = formatDay(timeMs, nowMs);
  const tempC = weather?.tempC ?? null;
  const temperature = tempC !== null && formatTemperature(tempC, units);
  const rain = describeRain(hour);
  const detail =
    rank === null
      ? t('needsLights')
      : describeWeather(hour, units, 'short') || t('noForecast');
  const titleColor = rank === null ? 'textSecondary' : 'text';
  const share = getLightShare(hour);
  const summary = joinPhrases([temperature, rain, detail, describeLight(hour)]);

  return (
    <Touchable
      testID="hour-row"
      aria-label={joinPhrases([
        rank !== null && t('rank', { rank }),
        time,
        day,
        summary,
      ])}
      accessibilityHint={t('rowHint')}
      disabled={rank === null}
      onPress={onPress}
      style={styles.row}
    >
      <View
        style={[
          styles.rank,
          isLargeText && styles.largeRank,
          rank === 1 && styles.firstRank,
        ]}
      >
        <Text
          variant="label"
          color={rank === 1 ? 'onFill' : 'textSecondary'}
          isTabular
          maxFontSizeMultiplier={MAX_RANK_FONT_SCALE}
        >
          {rank ?? '–'}
        </Text>
      </View>
      {isLargeText ? (
        <View style={styles.weather}>
          <Text variant="bodyStrong" color={titleColor}>
            {time}
          </Text>
          <Text variant="detail" color={titleColor}>
            {day}
          </Text>
          <Text variant="detail" color="textSecondary">
            {summary}
          </Text>
        </View>
      ) : (
        <>
          <View style={styles.time}>
            <Text variant="bodyStrong" color={titleColor}>
              {time}
            </Text>
            <Text variant="caption" color="textSecondary">
              {day}
            </Text>
          </View>
          {weather && !isNarrow && <Icon {...getSkyIcon(hour)} size={22} />}
          <View style={styles.weather}>
            {temperature && (
              <Text variant="bodyStrong" color={titleColor}>
                {temperature}
              </Text>
            )}
            {rain && (
              <Text variant="captionStrong" color="warning">
                {rain}
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {detail}
            </Text>
          </View>
          <View style={styles.light}>
            {share && (
              <Text
                variant="bodyStrong"
                color={share.light === 'sun' ? 'warning' : 'primary'}
                isTabular
              >
                {share.percent}%
              </Text>
            )}
            <Text variant="caption" color="textSecondary">
              {t(`light.${share?.light ?? 'dark'}`)}
            </Text>
          </View>
        </>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: spacing.sm,
    // A disabled row says why it is disabled, so its text keeps full contrast.
    opacity: 1,
  },
  rank: {
    minWidth: 30,
    minHeight: 30,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.fill,
  },
  largeRank: { minWidth: 40, minHeight: 40, alignSelf: 'flex-start' },
  firstRank: { backgroundColor: colors.primaryFill },
  time: { minWidth: 62 },
  weather: { flex: 1 },
  light: { alignItems: 'flex-end' },
}));
