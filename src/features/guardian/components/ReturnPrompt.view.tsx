import Armchair from 'lucide-react-native/icons/armchair';
import Droplet from 'lucide-react-native/icons/droplet';
import Flag from 'lucide-react-native/icons/flag';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import type { Weighting } from '../../../api';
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
import { spacing, useIsLargeText } from '../../../theme';
import type { Profile } from '../../profile';
import type { NearestAmenity, ReturnPreview, ReturnTarget } from '../../walk';
import type { Strain } from '../strain/strain';
import { describeStrainParts } from '../strainParts';
import { ReturnRouteCard } from './ReturnRouteCard';
import { StrainHeading } from './StrainHeading';
import { StrainPartRow } from './StrainPartRow';

export interface ReturnPromptViewProps {
  isVisible: boolean;
  strain: Strain;
  units: Units;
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
  const isLargeText = useIsLargeText();
  const causes = describeStrainParts(strain, units)
    .filter(part => part.strain >= 1)
    .map(part => <StrainPartRow key={part.name} part={part} />);
  const routeAndAlternatives = (
    <>
      <ReturnRouteCard
        route={preview?.toStart}
        weighting={weighting}
        isSunDown={isSunDown}
      />
      <Alternatives {...props} />
    </>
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
      onClose={onDismiss}
      testID="return-prompt"
    >
      <StrainHeading strain={strain} title={t('prompt.title')} />
      {/* With large text the sheet scrolls, so the answer comes straight after the question. */}
      {isLargeText && actions}
      {causes}
      {routeAndAlternatives}
      {!isLargeText && actions}
      <Disclaimer align="center" />
    </ModalSheet>
  );
}

function Alternatives({
  preview,
  contact,
  units,
  onAccept,
  onGoToAmenity,
  onCall,
}: ReturnPromptViewProps) {
  const { t } = useTranslation('guardian');
  const amenities = [
    {
      nearest: preview?.shadedBench,
      name: t('prompt.shadedBench'),
      icon: Armchair,
    },
    { nearest: preview?.water, name: t('prompt.water'), icon: Droplet },
  ];
  return (
    <View style={styles.alternatives}>
      {preview?.toDestination && (
        <Chip
          icon={Flag}
          label={t('prompt.destination', {
            duration: formatDuration(preview.toDestination.durationS),
          })}
          onPress={() => onAccept('destination')}
          style={styles.alternative}
        />
      )}
      {amenities.map(
        ({ nearest, name, icon }) =>
          nearest && (
            <Chip
              key={name}
              icon={icon}
              label={t('prompt.placeDistance', {
                place: name,
                distance: formatDistance(nearest.distanceM, units),
              })}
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
