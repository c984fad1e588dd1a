import { CameraLayout } from '../components/camera/CameraLayout';
import { WinkOverlay } from '../components/camera/WinkOverlay';
import { useCameraSession } from '../hooks/useCameraSession';

export function WinkScreen() {
  const camera = useCameraSession('tracking');
  return (
    <CameraLayout
      title="Wink"
      camera={camera}
      permissionRationale="Likeness needs the live camera to see a wink as it happens."
    >
      <WinkOverlay camera={camera} />
    </CameraLayout>
  );
}
