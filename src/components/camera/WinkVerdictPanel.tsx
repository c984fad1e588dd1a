import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { CameraFacing } from '../../platform/types';
import { formatPercentage } from '../../services/results/formatFigures';
import type { Schemas } from '../../types/api';
import { Button } from '../Button';
import { VerdictRow } from '../results/VerdictRow';
import { CameraPanel } from './CameraPanel';
import { EyeMeters } from './EyeMeters';

interface WinkVerdictPanelProps {
  result: Schemas['WinkResult'];
  facing: CameraFacing;
  onRestart(): void;
}

/** The server's verdict, with the eye aspect ratios that it measured. */
export function WinkVerdictPanel({ result, facing, onRestart }: WinkVerdictPanelProps) {
  const { confirmed } = result;
  const label = confirmed ? 'Confirmed' : 'Not confirmed';
  const confidence = formatPercentage(result.confidence);
  useAnnouncement(`${label}, ${confidence} confidence`);

  return (
    <CameraPanel
      actions={!confirmed && <Button label="Try again" icon="rotate-cw" onPress={onRestart} />}
    >
      <VerdictRow kind="verdict" label={label} confidence={confidence} isPositive={confirmed} />
      <EyeMeters ratios={result} facing={facing} />
    </CameraPanel>
  );
}
