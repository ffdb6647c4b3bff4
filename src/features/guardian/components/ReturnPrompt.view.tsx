import Armchair from 'lucide-react-native/icons/armchair';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import type { Persona, Weighting } from '../../../api';
import {
  Banner,
  Button,
  Chip,
  Disclaimer,
  ModalSheet,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import {
  formatDistance,
  formatDuration,
  type Units,
} from '../../../lib/format';
import { spacing, useIsSpaceLimited } from '../../../theme';
import type { Profile } from '../../profile';
import { hasSteepPart, hasSteps, needsGentleRoute } from '../../routes';
import type {
  LegRoute,
  NearestAmenity,
  ReturnPreview,
  ReturnTarget,
} from '../../walk';
import type { Strain } from '../strain/strain';
import { describeStrainParts, findMainCause } from '../strainParts';
import { ReturnRouteCard } from './ReturnRouteCard';
import { StrainHeading } from './StrainHeading';
import { StrainPartRow } from './StrainPartRow';

export interface ReturnPromptViewProps {
  isVisible: boolean;
  strain: Strain;
  units: Units;
  persona: Persona;
  weighting: Weighting;
  isSunDown: boolean;
  /** Undefined while the ways back are being planned. */
  preview: ReturnPreview | undefined;
  contact: Profile['contact'];
  isRouting: boolean;
  hasRoutingFailed: boolean;
  onAccept(target: ReturnTarget): void;
  onGoToAmenity(nearest: NearestAmenity): void;
  onCall(phoneNumber: string): void;
  onDismiss(): void;
}

export function ReturnPromptView(props: ReturnPromptViewProps) {
  const {
    isVisible,
    strain,
    units,
    weighting,
    isSunDown,
    preview,
    isRouting,
    hasRoutingFailed,
    onAccept,
    onDismiss,
  } = props;
  const { t } = useTranslation('guardian');
  const isSpaceLimited = useIsSpaceLimited();
  const causes = describeStrainParts(strain, units)
    .filter(part => part.strain >= 1)
    .map(part => <StrainPartRow key={part.name} part={part} />);
  const returnRoute = (
    <ReturnRouteCard
      route={preview?.toStart}
      weighting={weighting}
      isSunDown={isSunDown}
      needsSlopes={needsGentleRoute(props.persona)}
    />
  );
  const actions = (
    <View style={styles.actions}>
      {hasRoutingFailed && (
        <Banner tone="danger" message={t('prompt.noRoute')} />
      )}
      <Button
        label={t('prompt.accept')}
        isLoading={isRouting}
        onPress={() => onAccept('start')}
      />
      <Button
        label={t('prompt.dismiss')}
        variant="neutral"
        onPress={onDismiss}
      />
    </View>
  );
  return (
    <ModalSheet
      isVisible={isVisible}
      isAnswerRequired
      onClose={onDismiss}
      testID="return-prompt"
    >
      <StrainHeading strain={strain} title={t('prompt.title')} />
      {isSpaceLimited ? (
        // The sheet scrolls, so the way back with its warnings and the answer come first.
        <>
          {returnRoute}
          {actions}
          <Alternatives {...props} />
          {causes}
        </>
      ) : (
        <>
          {causes}
          {returnRoute}
          <Alternatives {...props} />
          {actions}
        </>
      )}
      <Disclaimer align="center" />
    </ModalSheet>
  );
}

function Alternatives({
  strain,
  isSunDown,
  isRouting,
  preview,
  contact,
  units,
  onAccept,
  onGoToAmenity,
  onCall,
}: ReturnPromptViewProps) {
  const { t } = useTranslation('guardian');
  const describeDestination = (route: LegRoute) =>
    [
      t('prompt.destination', { duration: formatDuration(route.durationS) }),
      hasSteps(route) && t('prompt.destinationSteps'),
      hasSteepPart(route) && t('prompt.destinationSteep'),
    ]
      .filter(Boolean)
      .join(' · ');
  // A place beyond the start would add strain instead of relieving it.
  const maxDistanceM = preview?.toStart?.distanceM ?? Infinity;
  const amenities = [
    {
      // Sitting still in the shade would add to cold strain.
      nearest: findMainCause(strain) === 'cold' ? null : preview?.shadedBench,
      name: t(isSunDown ? 'prompt.bench' : 'prompt.shadedBench'),
      icon: Armchair,
    },
    { nearest: preview?.water, name: t('prompt.water'), icon: Droplet },
  ];
  return (
    <View style={styles.alternatives}>
      {preview?.toDestination && (
        <Chip
          icon={Flag}
          label={describeDestination(preview.toDestination)}
          disabled={isRouting}
          onPress={() => onAccept('destination')}
          style={styles.alternative}
        />
      )}
      {amenities.map(
        ({ nearest, name, icon }) =>
          nearest &&
          nearest.distanceM <= maxDistanceM && (
            <Chip
              key={name}
              icon={icon}
              label={t('prompt.placeDistance', {
                place: name,
                distance: formatDistance(nearest.distanceM, units),
              })}
              disabled={isRouting}
              onPress={() => onGoToAmenity(nearest)}
              style={styles.alternative}
            />
          ),
      )}
      {contact && (
        <Chip
          icon={Phone}
          label={t('prompt.call', {
            name: contact.name || contact.phoneNumber,
          })}
          onPress={() => onCall(contact.phoneNumber)}
          style={styles.alternative}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
  alternatives: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  alternative: { flexGrow: 1, maxWidth: '100%' },
});
