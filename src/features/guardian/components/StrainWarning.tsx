import ThermometerSnowflake from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSun from 'lucide-react-native/icons/thermometer-sun';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Advisory } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDuration } from '../../../lib/format';
import { spacing } from '../../../theme';
import type { PlannedRoute } from '../../routes';
import { forecastHighStrain } from '../strain/forecastStrain';

interface StrainWarningProps {
  planned: PlannedRoute;
  /** A suggestion shown inside the warning, such as a better hour. */
  children?: ReactNode;
}

/** Warns in Route Preview when the forecast alone would make strain high before the route ends. */
export function StrainWarning({ planned, children }: StrainWarningProps) {
  const { t } = useTranslation('guardian');
  const { route, departureAt, weatherHours, persona } = planned;
  const forecast = useMemo(
    () =>
      forecastHighStrain(
        route.segments,
        Date.parse(departureAt),
        weatherHours,
        persona,
      ),
    [route, departureAt, weatherHours, persona],
  );
  if (!forecast) return null;
  return (
    <Advisory
      testID="strain-warning"
      icon={forecast.cause === 'heat' ? ThermometerSun : ThermometerSnowflake}
      title={t(`warning.titles.${forecast.cause}`)}
      message={t('warning.message', {
        duration: formatDuration(forecast.afterS),
      })}
    >
      <View style={styles.suggestion}>{children}</View>
    </Advisory>
  );
}

const styles = StyleSheet.create({ suggestion: { marginTop: spacing.xs } });
