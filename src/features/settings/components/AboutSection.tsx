import ExternalLink from 'lucide-react-native/icons/external-link';
import Info from 'lucide-react-native/icons/info';
import { View } from 'react-native';
import {
  Icon,
  ListCard,
  ListRow,
  ModalSheet,
  SectionHeader,
  Text,
} from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { getSheetProps, type SheetProps } from './sectionProps';

const CREDITS = [
  { name: 'maps', url: 'https://www.openstreetmap.org/copyright' },
  { name: 'weather', url: 'https://open-meteo.com/' },
  { name: 'elevation', url: 'https://www.usgs.gov/' },
  { name: 'typeface', url: 'https://github.com/orioncactus/pretendard' },
  { name: 'icons', url: 'https://lucide.dev/license' },
] as const;

export function AboutSection(
  props: SheetProps & { onOpenUrl: (url: string) => void },
) {
  const { t } = useTranslation(['settings', 'ui']);
  return (
    <>
      <SectionHeader title={t('about.title')} />
      <ListCard>
        <ListRow
          icon={Info}
          title={t('about.credits')}
          subtitle={t('about.creditsHint')}
          onPress={() => props.onOpenSheetChange('credits')}
        />
      </ListCard>
      <Text variant="caption" color="textSecondary" align="center">
        {`${t('about.notMedical')}\n${t('ui:disclaimer')}`}
      </Text>
      <ModalSheet
        {...getSheetProps(props, 'credits')}
        title={t('about.credits')}
      >
        <View>
          {CREDITS.map(({ name, url }) => (
            <ListRow
              key={name}
              title={t(`credits.${name}.title`)}
              subtitle={t(`credits.${name}.description`)}
              trailing={
                <Icon icon={ExternalLink} size={18} color="textSecondary" />
              }
              onPress={() => props.onOpenUrl(url)}
            />
          ))}
        </View>
      </ModalSheet>
    </>
  );
}
