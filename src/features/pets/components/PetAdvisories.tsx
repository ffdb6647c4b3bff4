import Dog from 'lucide-react-native/icons/dog';
import PawPrint from 'lucide-react-native/icons/paw-print';
import type { ReactNode } from 'react';
import { Advisory } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { formatDistance, formatTemperature } from '../../../lib/format';
import { useProfile } from '../../profile';
import type { PlannedRoute } from '../../routes';
import { getRouteAdvisories } from '../advisories';
import { findBreed } from '../breeds';
import { SurfaceCard } from './SurfaceCard';

interface PetAdvisoriesProps {
  planned: PlannedRoute;
  /** A suggestion shown inside the heat advisory, such as a better hour. */
  children?: ReactNode;
}

/** The advisories and surfaces of a Pet Owner route. Renders nothing for another persona. */
export function PetAdvisories({ planned, children }: PetAdvisoriesProps) {
  const { t } = useTranslation('pets');
  const { dogBreedId, units } = useProfile();
  if (planned.persona !== 'pet') {
    return null;
  }
  const breed = findBreed(dogBreedId);
  const { peakTempC, hasHeatAdvisory, hasAsphaltAdvisory } = getRouteAdvisories(
    planned,
    dogBreedId,
  );
  return (
    <>
      {peakTempC === null && (
        <Advisory
          tone="neutral"
          icon={Dog}
          title={t('unchecked.title')}
          message={t('unchecked.message')}
        />
      )}
      {peakTempC !== null && hasHeatAdvisory && (
        <Advisory
          testID="breed-advisory"
          icon={Dog}
          title={
            breed
              ? t('heat.title', { breed: breed.name })
              : t('heat.titleMixed')
          }
          message={t(
            breed?.brachycephalic ? 'heat.messageFlatFace' : 'heat.message',
            {
              temperature: formatTemperature(peakTempC, units),
            },
          )}
        >
          {children}
        </Advisory>
      )}
      {hasAsphaltAdvisory && (
        <Advisory
          testID="asphalt-advisory"
          icon={PawPrint}
          title={t('asphalt.title', {
            distance: formatDistance(planned.route.sunlitAsphaltM, units),
          })}
          message={t('asphalt.message')}
        />
      )}
      <SurfaceCard route={planned.route} units={units} />
    </>
  );
}
