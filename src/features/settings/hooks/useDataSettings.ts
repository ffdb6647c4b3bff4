import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { showToast } from '../../../components/ui';
import { t } from '../../../i18n';
import { useNow, useServices } from '../../../services';
import { deleteLocalData } from '../../../storage';
import { exportWalkGpx, shareExport } from '../../library';
import { getWalkStore, useWalkEntries } from '../../walk';
import type { DataProps } from '../components/DataSection';
import { buildDataExport } from '../dataExport';

export function useDataSettings(onDeletionEnd: () => void): DataProps {
  const services = useServices();
  const dataExport = useMutation({
    mutationFn: async () =>
      shareExport(services, await buildDataExport(services)),
  });
  // Not a mutation, because the deletion clears the query client.
  const [isDeleting, setIsDeleting] = useState(false);
  return {
    walks: useWalkEntries(),
    nowMs: useNow(),
    hasActiveWalk: useStore(
      getWalkStore(services),
      state => state.walk !== null,
    ),
    isExporting: dataExport.isPending,
    isDeleting,
    onExport: () => dataExport.mutate(),
    onExportWalk: walkId => exportWalkGpx(services, walkId),
    async onDelete() {
      setIsDeleting(true);
      const isDeleted = await deleteLocalData(services);
      setIsDeleting(false);
      onDeletionEnd();
      showToast({
        message: t(
          isDeleted ? 'settings:data.deleted' : 'settings:data.deleteFailed',
        ),
        isError: !isDeleted,
      });
    },
  };
}
