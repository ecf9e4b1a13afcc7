import { useMutation } from '@tanstack/react-query';

import { toVenueDate } from '@/helpers/dates/venueTime';
import { useServices } from '@/hooks/useServices';
import { exportMyData } from '@/services/api/generated';

/** Downloads the export and hands it to the system share sheet. */
export function useExportMyData() {
  const { fileSharing } = useServices();

  return useMutation({
    async mutationFn() {
      const dataExport = await exportMyData();
      await fileSharing.shareJson(`minikent-${toVenueDate(new Date(dataExport.exportedAt))}.json`, dataExport);
    },
  });
}
