import type { CameraFacing } from '../../platform/types';
import { formatPercentage } from '../../services/results/formatMetrics';
import type { Schemas } from '../../types/api';
import { Button } from '../Button';
import { CameraPanel } from './CameraPanel';
import { CameraPrompt } from './CameraPrompt';
import { EyeMeters } from './EyeMeters';

interface WinkVerdictPanelProps {
  result: Schemas['WinkResult'];
  facing: CameraFacing;
  onRestart(): void;
}

/** The server's verdict, with the eye aspect ratios that it measured. */
export function WinkVerdictPanel({ result, facing, onRestart }: WinkVerdictPanelProps) {
  const { confirmed } = result;
  const confidence = `${formatPercentage(result.confidence)} confidence`;

  return (
    <CameraPanel
      actions={!confirmed && <Button label="Try again" icon="rotate-cw" onPress={onRestart} />}
    >
      <CameraPrompt
        isPositive={confirmed}
        title={confirmed ? 'Confirmed' : 'Not confirmed'}
        advice={confirmed ? confidence : `${confidence}. Close one eye fully.`}
      />
      <EyeMeters ratios={result} facing={facing} />
    </CameraPanel>
  );
}
