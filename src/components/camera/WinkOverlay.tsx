import { Image, StyleSheet } from 'react-native';
import type { CameraSession } from '../../hooks/useCameraSession';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWinkCapture } from '../../hooks/useWinkCapture';
import { CameraPanel } from './CameraPanel';
import { CameraPrompt } from './CameraPrompt';
import { EyeMeters } from './EyeMeters';
import { FaceGuide } from './FaceGuide';
import { HeaderScrim } from './HeaderScrim';
import { PreviewArea } from './PreviewArea';
import { getWaitingPrompt, HINT_PROMPTS, type Prompt } from './prompts';
import { SubmissionErrorPanel } from './SubmissionErrorPanel';
import { WinkVerdictPanel } from './WinkVerdictPanel';

const WINK_PROMPT: Prompt = { title: 'Wink with one eye', advice: 'The photo is taken for you.' };
const CHECKING_PROMPT: Prompt = {
  title: 'Checking the wink',
  advice: 'You can open your eye now.',
  isBusy: true,
};

/** Holds the state that changes with every frame, so that the preview does not re-render. */
export function WinkOverlay({ camera }: { camera: CameraSession }) {
  const { session, result, error, resendRequest, restartCapture } = useWinkCapture(camera);
  const { capturedUri, ratios } = session;
  const hint = useDebouncedValue(session.hint);
  const isOnline = useIsOnline();

  function renderPanel() {
    if (error) {
      return (
        <SubmissionErrorPanel error={error} onResend={resendRequest} onRestart={restartCapture} />
      );
    }
    if (result) {
      return <WinkVerdictPanel result={result} facing={camera.facing} onRestart={restartCapture} />;
    }
    const prompt = getWaitingPrompt(camera, isOnline) ?? (hint ? HINT_PROMPTS[hint] : WINK_PROMPT);
    return (
      <CameraPanel>
        <CameraPrompt {...(capturedUri ? CHECKING_PROMPT : prompt)} />
        <EyeMeters ratios={ratios} facing={camera.facing} />
      </CameraPanel>
    );
  }

  return (
    <>
      {capturedUri ? (
        <PreviewArea>
          <Image
            source={{ uri: capturedUri }}
            fadeDuration={0}
            style={[styles.capturedFrame, camera.facing === 'front' && styles.mirrored]}
          />
          <HeaderScrim />
        </PreviewArea>
      ) : (
        <FaceGuide isHighlighted={ratios !== null} />
      )}
      {renderPanel()}
    </>
  );
}

const styles = StyleSheet.create({
  capturedFrame: { flex: 1 },
  mirrored: { transform: [{ scaleX: -1 }] },
});
