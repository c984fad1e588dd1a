import { format } from 'date-fns';
import type { OperationType } from '../../types/api';

/** Without an extension. It holds no person's name, because other apps log file names. */
export function formatExportFileName(subject: OperationType | 'history', date: Date | string) {
  return `likeness-${subject}-${format(date, 'yyyy-MM-dd-HHmmss')}`;
}
