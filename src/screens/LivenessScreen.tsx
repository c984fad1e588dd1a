import { CameraLayout } from '../components/camera/CameraLayout';
import { LivenessOverlay } from '../components/camera/LivenessOverlay';
import { useCameraSession } from '../hooks/useCameraSession';

export function LivenessScreen() {
  const camera = useCameraSession('tracking');
  return (
    <CameraLayout
      title="Liveness"
      camera={camera}
      permissionRationale="Likeness needs the live camera to tell a real face from a picture."
    >
      <LivenessOverlay camera={camera} />
    </CameraLayout>
  );
}
