import { useQuery } from '@tanstack/react-query';
import { useServices } from '../../../services';
import { updateProfile, useProfile } from '../../profile';
import type { NoticeProps } from '../components/GuidanceSection';

export function useNoticeSettings(): NoticeProps {
  const services = useServices();
  const { isDailyNoticeOn } = useProfile();
  // Always stale, so it is read again when the user comes back from the system settings.
  const permission = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => services.notifications.getPermission(),
    staleTime: 0,
  });
  return {
    isNoticeBlocked:
      isDailyNoticeOn &&
      (permission.data === 'denied' || permission.data === 'blocked'),
    async onNoticeChange(isOn) {
      if (isOn) {
        await services.notifications.requestPermission();
        await permission.refetch();
      }
      await updateProfile(services, { isDailyNoticeOn: isOn });
    },
    onOpenSystemSettings: () => services.links.openSettings(),
  };
}
