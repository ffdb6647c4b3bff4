import { Text } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatTemperature, type Units } from '../../../lib/format';
import type { Span } from '../../../lib/guide';
import { getExposureMetric } from '../comparison';
import type { FlaggedPart } from '../flaggedParts';
import type { PlannedRoute } from '../plannedRoute';
import { AmenityList } from './AmenityList';
import { FlaggedPartList } from './FlaggedPartList';
import { GuideList } from './GuideList';
import { TerrainCard } from './TerrainCard';

interface RouteDetailsProps {
  planned: PlannedRoute;
  flaggedParts: readonly FlaggedPart[];
  units: Units;
  cursorM: number | null;
  onCursorChange: (alongM: number) => void;
  onFocus: (span: Span) => void;
}

export function RouteDetails({
  cursorM,
  onCursorChange,
  ...props
}: RouteDetailsProps) {
  const { planned, flaggedParts, units, onFocus } = props;
  const { t } = useTranslation('routes');
  const { feelsC = null, uv = null } = planned.weatherHours[0] ?? {};
  const forecast = [
    feelsC !== null &&
      t('preview.weather', { feels: formatTemperature(feelsC, units) }),
    uv !== null && t('preview.uv', { uv: Math.round(uv) }),
    t('preview.forecastCredit'),
  ];
  return (
    <>
      <TerrainCard
        planned={planned}
        flaggedParts={flaggedParts}
        units={units}
        cursorM={cursorM}
        onCursorChange={onCursorChange}
      />
      <FlaggedPartList {...props} />
      <GuideList planned={planned} units={units} onFocus={onFocus} />
      <AmenityList
        title={t('amenities.restSection')}
        amenities={planned.route.restStops}
        hasExposure={getExposureMetric(planned) !== null}
        units={units}
        onFocus={onFocus}
      />
      <AmenityList
        title={t('amenities.facilitySection')}
        amenities={planned.route.amenities}
        hasExposure={false}
        units={units}
        onFocus={onFocus}
      />
      {planned.weatherHours.length > 0 && (
        <Text variant="caption" color="textSecondary" align="center">
          {forecast.filter(Boolean).join(' · ')}
        </Text>
      )}
    </>
  );
}
