import { useEffect, useState } from 'react';
import { CommonResolutions, useFrameOutput } from 'react-native-vision-camera';
import { createFrameCapture } from './createFrameCapture';

function rejectCapture(): Promise<string> {
  return Promise.reject(new Error('captureFrame needs isActive and hasFrameOutput to be true.'));
}

/** Dropping frames while one is being copied is expected. The library's default logs a warning. */
function ignoreDroppedFrame(): void {}

export function useFrameCapture(isEnabled: boolean) {
  const [{ captureFrame, abortCapture, handleFrame }] = useState(createFrameCapture);
  const frameOutput = useFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    onFrame: handleFrame,
    onFrameDropped: ignoreDroppedFrame,
  });

  useEffect(() => {
    if (!isEnabled) return;
    return () => abortCapture('the camera was deactivated');
  }, [isEnabled, abortCapture]);

  return { frameOutput, abortCapture, captureFrame: isEnabled ? captureFrame : rejectCapture };
}
