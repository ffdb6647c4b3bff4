import type { LucideIcon } from 'lucide-react-native';
import House from 'lucide-react-native/icons/house';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import SearchX from 'lucide-react-native/icons/search-x';
import Signpost from 'lucide-react-native/icons/signpost';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { StyleSheet, View } from 'react-native';
import type { Place } from '../../../api';
import {
  EmptyState,
  ListRow,
  Skeleton,
  SearchField,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, type Units } from '../../../lib/format';
import { getDistanceM, type LatLng } from '../../../lib/geo';
import { spacing } from '../../../theme';
import type { Endpoint } from '../builderStore';
import type { PlaceSuggestions } from '../hooks/usePlaceQueries';

/** The server's limit for a search text. */
const MAX_SEARCH_LENGTH = 2000;
const SKELETON_WIDTHS = ['70%', '55%', '62%'] as const;
const PLACE_ICONS: Record<Place['kind'], LucideIcon> = {
  address: House,
  street: Signpost,
  place: MapPin,
};

export interface PlaceSearchFormProps {
  text: string;
  suggestions: PlaceSuggestions;
  /** The point that distances are measured from. */
  origin: LatLng | null;
  units: Units;
  onTextChange: (text: string) => void;
  onSelect: (endpoint: Endpoint) => void;
  onChooseOnMap: () => void;
  onRetry: () => void;
}

export function PlaceSearchForm({
  text,
  suggestions,
  origin,
  units,
  onTextChange,
  onSelect,
  onChooseOnMap,
  onRetry,
}: PlaceSearchFormProps) {
  const { t } = useTranslation(['routes', 'common']);
  const places = suggestions.status === 'ready' ? suggestions.places : [];
  const getName = (place: Place) => place.name || t('search.unnamed');
  const selectPlace = (place: Place) =>
    onSelect({
      kind: 'place',
      name: getName(place),
      position: { lat: place.lat, lng: place.lng },
    });
  return (
    <>
      <SearchField
        label={t('search.field')}
        query={text}
        onChange={onTextChange}
        maxLength={MAX_SEARCH_LENGTH}
        autoFocus
      />
      <View>
        {suggestions.status === 'idle' && (
          <>
            <ListRow
              icon={LocateFixed}
              tone="primary"
              title={t('builder.myLocation')}
              trailing={null}
              onPress={() => onSelect({ kind: 'currentLocation' })}
            />
            <ListRow
              icon={MapIcon}
              tone="primary"
              title={t('search.chooseOnMap')}
              onPress={onChooseOnMap}
            />
          </>
        )}
        {suggestions.status === 'loading' && (
          <View accessible aria-busy aria-label={t('search.searching')}>
            {SKELETON_WIDTHS.map(width => (
              <View key={width} style={styles.skeletonRow}>
                <Skeleton width={40} height={40} borderRadius={20} />
                <Skeleton width={width} />
              </View>
            ))}
          </View>
        )}
        {places.map((place, index) => (
          <ListRow
            key={index}
            testID="place-suggestion"
            icon={PLACE_ICONS[place.kind]}
            title={getName(place)}
            subtitle={place.detail || undefined}
            value={
              origin
                ? formatDistance(getDistanceM(origin, place), units)
                : undefined
            }
            trailing={null}
            onPress={() => selectPlace(place)}
          />
        ))}
        {suggestions.status === 'ready' && places.length === 0 && (
          <EmptyState
            icon={SearchX}
            title={t('search.noMatches.title', { text: text.trim() })}
            message={t('search.noMatches.message')}
            action={{ label: t('search.chooseOnMap'), onPress: onChooseOnMap }}
          />
        )}
        {suggestions.status === 'failed' && (
          <EmptyState
            icon={WifiOff}
            title={t('search.failed.title')}
            message={t('search.failed.message')}
            action={{ label: t('common:tryAgain'), onPress: onRetry }}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  skeletonRow: {
    height: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
