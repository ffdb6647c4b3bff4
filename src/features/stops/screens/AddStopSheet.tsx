import { useStore } from 'zustand';
import { useIsOnline, useServices } from '../../../services';
import { useUnits } from '../../profile';
import { getAddStopStore } from '../addStopStore';
import { AddStopView } from './AddStopSheet.view';

export function AddStopSheet() {
  const services = useServices();
  const state = useStore(getAddStopStore(services));
  return (
    <AddStopView
      isVisible={state.isOpen}
      phase={state.phase}
      isOnline={useIsOnline()}
      units={useUnits()}
      onClose={state.close}
      onListen={state.startListening}
      onCancel={state.cancel}
      onSubmitText={state.submitText}
      onSubmitRequest={state.submitRequest}
      onChoosePlace={state.choosePlace}
      onUndo={state.undo}
      onOpenSettings={() => services.links.openSettings()}
    />
  );
}
