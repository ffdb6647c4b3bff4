import Sun from 'lucide-react-native/icons/sun';
import TreeDeciduous from 'lucide-react-native/icons/tree-deciduous';
import { useState } from 'react';
import { View } from 'react-native';
import type { RouteAmenity } from '../../../api';
import { Button, Icon, ListRow, SectionHeader } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import type { Span } from '../../../lib/guide';
import { AT_START_M } from '../flaggedParts';
import { AMENITY_ICONS } from './amenityIcons';

const COLLAPSED_COUNT = 3;

interface AmenityListProps {
  title: string;
  amenities: readonly RouteAmenity[];
  /** Says whether each one is shaded when it is reached. */
  hasExposure: boolean;
  units: Units;
  onFocus: (span: Span) => void;
}

export function AmenityList({
  title,
  amenities,
  hasExposure,
  units,
  onFocus,
}: AmenityListProps) {
  const { t } = useTranslation('routes');
  const [isExpanded, setIsExpanded] = useState(false);
  if (amenities.length === 0) {
    return null;
  }
  return (
    <View>
      <SectionHeader title={title} />
      {(isExpanded ? amenities : amenities.slice(0, COLLAPSED_COUNT)).map(
        ({ kind, distanceAlongM, isShaded }, index) => {
          const location =
            distanceAlongM < AT_START_M
              ? t('amenities.atStart')
              : t('amenities.along', {
                  distance: formatDistance(distanceAlongM, units),
                });
          return (
            <ListRow
              key={index}
              icon={AMENITY_ICONS[kind]}
              tone="success"
              title={t(`amenities.kinds.${kind}`)}
              subtitle={
                hasExposure
                  ? `${location} · ${t(isShaded ? 'amenities.shaded' : 'amenities.exposed')}`
                  : location
              }
              trailing={
                hasExposure && (
                  <Icon
                    icon={isShaded ? TreeDeciduous : Sun}
                    color={isShaded ? 'primary' : 'sun'}
                  />
                )
              }
              onPress={() =>
                onFocus({ startM: distanceAlongM, endM: distanceAlongM })
              }
            />
          );
        },
      )}
      {amenities.length > COLLAPSED_COUNT && (
        <Button
          variant="neutral"
          size="small"
          label={
            isExpanded
              ? t('amenities.showFewer')
              : t('amenities.showAll', { count: amenities.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}
