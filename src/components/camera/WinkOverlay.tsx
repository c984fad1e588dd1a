import { Image, StyleSheet } from 'react-native';
import type { CameraSession } from '../../hooks/useCameraSession';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWinkCapture } from '../../hooks/useWinkCapture';
import type { Schemas } from '../../types/api';
import { formatPercentage } from '../../services/results/formatFigures';
import { Button } from '../Button';
import { CameraPanel } from './CameraPanel';
import { CameraPrompt } from './CameraPrompt';
import { EyeMeters } from './EyeMeters';
import { FaceGuide } from './FaceGuide';
import { PreviewArea } from './PreviewArea';
import { getWaitingPrompt, HINT_PROMPTS, type Prompt } from './prompts';
import { SubmissionError } from './SubmissionError';

const WINK_PROMPT: Prompt = { title: 'Wink with one eye', advice: 'The photo is taken for you.' };

function getCapturePrompt(result: Schemas['WinkResult'] | undefined): Prompt {
  if (!result) {
    return { title: 'Checking the wink', advice: 'You can open your eye now.', isBusy: true };
  }
  const confidence = `${formatPercentage(result.confidence)} confidence`;
  return result.confirmed
    ? { title: 'Confirmed', advice: confidence }
    : { title: 'Not confirmed', advice: `${confidence}. Keep the other eye wide open.` };
}

/** Holds the state that changes with every frame, so that the preview does not re-render. */
export function WinkOverlay({ camera }: { camera: CameraSession }) {
  const { session, result, error, resendRequest, restartCapture } = useWinkCapture(camera);
  const { capturedUri, ratios } = session;
  const hint = useDebouncedValue(session.hint);
  const trackingPrompt =
    getWaitingPrompt(camera, useIsOnline()) ?? (hint ? HINT_PROMPTS[hint] : WINK_PROMPT);

  return (
    <>
      {capturedUri && (
        <PreviewArea>
          <Image
            source={{ uri: capturedUri }}
            fadeDuration={0}
            style={[styles.capturedFrame, camera.facing === 'front' && styles.mirrored]}
          />
        </PreviewArea>
      )}
      <FaceGuide isHighlighted={ratios !== null} />
      <CameraPanel>
        {error ? (
          <SubmissionError error={error} onResend={resendRequest} onRestart={restartCapture} />
        ) : (
          <>
            <CameraPrompt {...(capturedUri ? getCapturePrompt(result) : trackingPrompt)} />
            <EyeMeters ratios={result ?? ratios} facing={camera.facing} />
            {result?.confirmed === false && (
              <Button label="Try again" icon="rotate-cw" onPress={restartCapture} />
            )}
          </>
        )}
      </CameraPanel>
    </>
  );
}

const styles = StyleSheet.create({
  capturedFrame: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
