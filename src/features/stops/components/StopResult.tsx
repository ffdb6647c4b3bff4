import Undo2 from 'lucide-react-native/icons/undo-2';
import { View } from 'react-native';
import type { Place } from '../../../api';
import {
  Button,
  Divider,
  IconDisc,
  ListRow,
  SectionHeader,
  Stat,
  StatRow,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDistance,
  getDistanceParts,
  getDurationParts,
  type Units,
} from '../../../lib/format';
import { createStyles, radius, spacing, useIsLargeText } from '../../../theme';
import type { ChosenStop } from '../addStop';
import type { Phase } from '../addStopStore';
import { getPlaceTitle, MIN_NOTABLE_DETOUR_S } from '../stopText';
import { getCategoryIcon } from './categoryIcons';
import { FailureBanner } from './FailureBanner';

const MAX_OTHER_PLACE_COUNT = 3;

function StopCard({ chosen, units }: { chosen: ChosenStop; units: Units }) {
  const { t } = useTranslation('stops');
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { place, stop, distanceM, addedDurationS } = chosen;
  const addedTime = getDurationParts(addedDurationS);
  return (
    <View style={styles.card}>
      <View style={styles.heading}>
        {!isLargeText && (
          <IconDisc
            icon={getCategoryIcon(place.category)}
            tone="primary"
            size={52}
          />
        )}
        <View style={styles.texts}>
          <Text variant={isLargeText ? 'bodyStrong' : 'heading'}>
            {getPlaceTitle(place)}
          </Text>
          {place.detail !== '' && (
            <Text variant="detail" color="textSecondary">
              {place.detail}
            </Text>
          )}
        </View>
      </View>
      {stop.reachedAtMs === null && (
        <>
          <Divider />
          <StatRow>
            <Stat
              label={t('result.distance')}
              {...getDistanceParts(distanceM, units)}
            />
            {addedDurationS >= MIN_NOTABLE_DETOUR_S ? (
              <Stat
                label={t('result.addedTime')}
                value={`+${addedTime.value}`}
                unit={addedTime.unit}
              />
            ) : (
              <Stat
                label={t('result.onTheWay')}
                value={t('result.noDetour')}
                color="success"
              />
            )}
          </StatRow>
        </>
      )}
    </View>
  );
}

export interface StopResultProps {
  phase: Extract<Phase, { type: 'added' }>;
  units: Units;
  onChoosePlace: (place: Place) => void;
  onUndo: () => void;
  onClose: () => void;
}

export function StopResult({ phase, units, ...actions }: StopResultProps) {
  const { t } = useTranslation(['stops', 'ui', 'common']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { chosen, isChanging, failure } = phase;
  const otherPlaces = chosen.otherPlaces.slice(0, MAX_OTHER_PLACE_COUNT);
  const buttons = (
    <View style={styles.actions}>
      {chosen.stop.reachedAtMs === null && (
        <Button
          variant="neutral"
          icon={Undo2}
          label={t('ui:undo')}
          disabled={isChanging}
          onPress={actions.onUndo}
          style={styles.undoButton}
        />
      )}
      <Button
        label={t('common:done')}
        isLoading={isChanging}
        onPress={actions.onClose}
        style={styles.doneButton}
      />
    </View>
  );
  return (
    <>
      <StopCard chosen={chosen} units={units} />
      {failure && <FailureBanner failure={failure} />}
      {/* Under large text, the list would push the buttons several screens down. */}
      {isLargeText && buttons}
      {otherPlaces.length > 0 && (
        <View>
          <SectionHeader title={t('result.otherChoices')} />
          {otherPlaces.map(place => (
            <ListRow
              key={`${place.lat},${place.lng},${place.name}`}
              icon={isLargeText ? undefined : getCategoryIcon(place.category)}
              title={getPlaceTitle(place)}
              subtitle={place.detail || undefined}
              value={
                place.walkingDistanceM === undefined
                  ? undefined
                  : formatDistance(place.walkingDistanceM, units)
              }
              trailing={null}
              disabled={isChanging}
              onPress={() => actions.onChoosePlace(place)}
            />
          ))}
        </View>
      )}
      {!isLargeText && buttons}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    gap: 14,
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  undoButton: { flexGrow: 1 },
  doneButton: { flexGrow: 4 },
}));
