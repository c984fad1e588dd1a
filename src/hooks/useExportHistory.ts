import { useState } from 'react';
import {
  fetchAllOperations,
  MAX_EXPORTED_OPERATION_COUNT,
  type FetchProgress,
} from '../services/history/fetchAllOperations';
import type { OperationFilter } from '../services/history/operationFilter';
import { sharePdf } from '../services/reports/exportFiles';
import { createHistoryReport } from '../services/reports/historyReport';
import { useServices } from '../services/ServicesContext';
import type { Operation } from '../types/api';
import { formatInteger } from '../utils/formatCount';
import { showFailureToast } from '../utils/toasts';
import { useAccount } from './useAccount';
import { useExportTask } from './useExportTask';

/** Exports every operation that matches `filter`, or only `offlineOperations` when given. */
export function useExportHistory(filter: OperationFilter, offlineOperations?: Operation[]) {
  const { apiClient, platform } = useServices();
  const { thresholds } = useAccount();
  const { runningFormat, runExport } = useExportTask();
  const [progress, setProgress] = useState<FetchProgress>();

  const exportPdf = () =>
    runExport('pdf', async signal => {
      setProgress(undefined);
      const { operations, totalCount } = offlineOperations
        ? { operations: offlineOperations, totalCount: offlineOperations.length }
        : await fetchAllOperations(apiClient, filter, { signal, onProgress: setProgress });
      if (totalCount > MAX_EXPORTED_OPERATION_COUNT) {
        showFailureToast(
          `${formatInteger(totalCount)} entries are too many`,
          `A report holds up to ${formatInteger(MAX_EXPORTED_OPERATION_COUNT)}. Choose a narrower date range.`,
        );
        return;
      }
      const isPartial = offlineOperations !== undefined;
      await sharePdf(
        platform,
        createHistoryReport(operations, { filter, thresholds, isPartial }),
        signal,
      );
    });

  return { exportPdf, isExporting: runningFormat !== undefined, progress };
}
