import { useFocusEffect } from '@react-navigation/native';
import { isAxiosError } from 'axios';
import { useCallback, useRef, useState } from 'react';
import { PermissionDeniedError } from '../platform/PermissionDeniedError';
import { showFailureToast, showRequestErrorToast } from '../utils/toasts';

type ExportFormat = 'png' | 'pdf';

function showExportError(error: unknown): void {
  if (error instanceof PermissionDeniedError) {
    showFailureToast(
      'Can’t save the image',
      'Allow Likeness to add photos in your phone’s settings.',
    );
  } else if (isAxiosError(error)) {
    showRequestErrorToast(error);
  } else {
    showFailureToast('Export failed', 'Check that your phone has free space, and try again.');
  }
}

/** Runs one export at a time, reports its failure, and aborts it when the screen loses focus. */
export function useExportTask() {
  const [runningFormat, setRunningFormat] = useState<ExportFormat>();
  const runningController = useRef<AbortController>(null);

  useFocusEffect(useCallback(() => () => runningController.current?.abort(), []));

  async function runExport(
    format: ExportFormat,
    exportFile: (signal: AbortSignal) => Promise<void>,
  ) {
    if (runningController.current) {
      return;
    }
    const controller = new AbortController();
    runningController.current = controller;
    setRunningFormat(format);
    try {
      await exportFile(controller.signal);
    } catch (error) {
      if (!controller.signal.aborted) {
        showExportError(error);
      }
    }
    runningController.current = null;
    setRunningFormat(undefined);
  }

  return { runningFormat, runExport };
}
