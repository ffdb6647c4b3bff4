import Flashlight from 'lucide-react-native/icons/flashlight';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Sun from 'lucide-react-native/icons/sun';
import SunSnow from 'lucide-react-native/icons/sun-snow';
import {
  ListCard,
  ListRow,
  SectionHeader,
  SwitchRow,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { BreedSheet, getBreedName } from '../../pets';
import { PERSONA_ICONS, PERSONAS, SEASON_OVERRIDES } from '../../profile';
import { OptionSheet } from './OptionSheet';
import { getSheetProps, type ProfileSectionProps } from './sectionProps';

const SEASON_ICONS = { auto: SunSnow, summer: Sun, winter: Snowflake };

export function RouteSection(props: ProfileSectionProps) {
  const { t } = useTranslation(['settings', 'profile']);
  const { profile, onProfileChange, onOpenSheetChange } = props;
  return (
    <>
      <SectionHeader title={t('routes.title')} />
      <ListCard>
        <ListRow
          icon={PERSONA_ICONS[profile.persona]}
          tone="primary"
          title={t('routes.persona')}
          value={t(`profile:personas.${profile.persona}`)}
          onPress={() => onOpenSheetChange('persona')}
        />
        <ListRow
          icon={PawPrint}
          title={t('routes.dog')}
          value={getBreedName(profile.dogBreedId)}
          onPress={() => onOpenSheetChange('breed')}
        />
        <ListRow
          icon={SEASON_ICONS[profile.seasonOverride]}
          title={t('routes.season')}
          value={t(`seasons.${profile.seasonOverride}.title`)}
          onPress={() => onOpenSheetChange('season')}
        />
        <SwitchRow
          icon={Flashlight}
          title={t('routes.bikeLights')}
          subtitle={t('routes.bikeLightsHint')}
          value={profile.hasBikeLights}
          onValueChange={hasBikeLights => onProfileChange({ hasBikeLights })}
        />
      </ListCard>
      <OptionSheet
        {...getSheetProps(props, 'persona')}
        title={t('routes.persona')}
        options={PERSONAS.map(value => ({
          value,
          icon: PERSONA_ICONS[value],
          title: t(`profile:personas.${value}`),
          subtitle: t(`profile:personaDescriptions.${value}`),
        }))}
        value={profile.persona}
        onChange={persona => onProfileChange({ persona })}
      />
      <BreedSheet
        {...getSheetProps(props, 'breed')}
        value={profile.dogBreedId}
        onChange={dogBreedId => onProfileChange({ dogBreedId })}
      />
      <OptionSheet
        {...getSheetProps(props, 'season')}
        title={t('routes.season')}
        options={SEASON_OVERRIDES.map(value => ({
          value,
          icon: SEASON_ICONS[value],
          title: t(`seasons.${value}.title`),
          subtitle: t(`seasons.${value}.description`),
        }))}
        value={profile.seasonOverride}
        onChange={seasonOverride => onProfileChange({ seasonOverride })}
      />
    </>
  );
}
