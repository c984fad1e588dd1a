import { useState } from 'react';
import type { View } from 'react-native';
import { formatExportFileName } from '../services/reports/exportFileName';
import { readCachedImage, saveAndSharePng, sharePdf } from '../services/reports/exportFiles';
import { createResultReport } from '../services/reports/resultReport';
import type { DescriptionOptions } from '../services/results/types';
import { useServices } from '../services/ServicesContext';
import type { Operation } from '../types/api';
import { showConfirmationToast } from '../utils/toasts';
import { useExportTask } from './useExportTask';

/** While this is set, the screen renders the export card and passes its view to `onReady`. */
interface CaptureRequest {
  onReady(view: View): void;
}

export function useExportResult(operation: Operation, options: DescriptionOptions) {
  const services = useServices();
  const { runningFormat, runExport } = useExportTask();
  const [captureRequest, setCaptureRequest] = useState<CaptureRequest>();

  const exportPng = () =>
    runExport('png', async signal => {
      const request = {
        view: await new Promise<View>(onReady => setCaptureRequest({ onReady })),
        fileName: formatExportFileName(operation.type, operation.createdAt),
        onSaved: () => showConfirmationToast('Saved to your photos'),
      };
      await saveAndSharePng(services.platform, request, signal).finally(() =>
        setCaptureRequest(undefined),
      );
    });

  const exportPdf = () =>
    runExport('pdf', async signal => {
      const report = await createResultReport(operation, options, photo =>
        readCachedImage(services, photo),
      );
      await sharePdf(services.platform, report, signal);
    });

  return { runningFormat, captureRequest, exportPng, exportPdf };
}
