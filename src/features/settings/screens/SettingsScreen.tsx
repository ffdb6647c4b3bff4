import { useState } from 'react';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { AccountSettingsSection } from '../../auth';
import { GuardianSettingsSection } from '../../guardian';
import { updateProfile, useProfile } from '../../profile';
import { OpenShareRow, UnclosedLinkBanner } from '../../sharing';
import type { SettingsSheet } from '../components/sectionProps';
import { useDataSettings } from '../hooks/useDataSettings';
import { useNoticeSettings } from '../hooks/useNoticeSettings';
import { SettingsView } from './SettingsScreen.view';

export function SettingsScreen() {
  const services = useServices();
  const profile = useProfile();
  const [openSheet, setOpenSheet] = useState<SettingsSheet | null>(null);
  const notice = useNoticeSettings();
  const data = useDataSettings(() => setOpenSheet(null));

  function openUrl(url: string) {
    services.links
      .openUrl(url)
      .catch(() =>
        showToast({ message: t('settings:about.linkFailed'), isError: true }),
      );
  }

  return (
    <SettingsView
      profile={profile}
      notice={notice}
      data={data}
      openSheet={openSheet}
      onOpenSheetChange={setOpenSheet}
      onProfileChange={changes => updateProfile(services, changes)}
      onOpenUrl={openUrl}
    >
      <GuardianSettingsSection />
      <AccountSettingsSection>
        <OpenShareRow />
        <UnclosedLinkBanner />
      </AccountSettingsSection>
    </SettingsView>
  );
}
