import Mic from 'lucide-react-native/icons/mic';
import { Button } from '../../../components/ui';
import { useTranslation } from '../../../i18n';
import { useServices } from '../../../services';
import { getAddStopStore } from '../addStopStore';

export function AddStopButton() {
  const { t } = useTranslation('stops');
  const { open } = getAddStopStore(useServices()).getState();
  return (
    <Button variant="tinted" icon={Mic} label={t('addStop')} onPress={open} />
  );
}
