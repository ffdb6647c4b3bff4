import type { ReactNode } from 'react';
import { Header, Screen } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { AboutSection } from '../components/AboutSection';
import { DataSection, type DataProps } from '../components/DataSection';
import {
  GuidanceSection,
  type NoticeProps,
} from '../components/GuidanceSection';
import { RouteSection } from '../components/RouteSection';
import type { ProfileSectionProps } from '../components/sectionProps';

export interface SettingsViewProps extends ProfileSectionProps {
  notice: NoticeProps;
  data: DataProps;
  onOpenUrl: (url: string) => void;
  /** The sections that other features supply. */
  children?: ReactNode;
}

export function SettingsView({
  notice,
  data,
  onOpenUrl,
  children,
  ...sectionProps
}: SettingsViewProps) {
  const { t } = useTranslation('settings');
  return (
    <Screen header={<Header title={t('title')} />}>
      <RouteSection {...sectionProps} />
      <GuidanceSection {...sectionProps} {...notice} />
      {children}
      <DataSection
        {...sectionProps}
        {...data}
        units={sectionProps.profile.units}
      />
      <AboutSection {...sectionProps} onOpenUrl={onOpenUrl} />
    </Screen>
  );
}
