import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import type { CameraPreviewProps } from '../../src/platform/types';
import { writeResizedJpeg } from './imageResizer';

const FRAME_MAX_SIDE = 640;
const JPEG_QUALITY = 92;

export function stopStream(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

async function captureVideo(video: HTMLVideoElement | null, maxSide: number): Promise<string> {
  if (!video?.srcObject) {
    throw new Error('The camera is not active.');
  }
  const { uri } = await writeResizedJpeg(video, { maxSide, quality: JPEG_QUALITY });
  return uri;
}

export function CameraPreview({ ref, facing, isActive, onStarted, onError }: CameraPreviewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(
    ref,
    () => ({
      takePhoto: () => captureVideo(videoRef.current, Infinity),
      captureFrame: () => captureVideo(videoRef.current, FRAME_MAX_SIDE),
    }),
    [],
  );

  useEffect(() => {
    const video = videoRef.current;
    if (!video || !isActive) {
      return;
    }
    let isCancelled = false;
    navigator.mediaDevices
      .getUserMedia({ video: { facingMode: facing, width: { ideal: 1920 } } })
      .then(stream => {
        if (isCancelled) {
          stopStream(stream);
        } else {
          video.srcObject = stream;
        }
      })
      .catch((error: Error) => reportError(error));

    return () => {
      isCancelled = true;
      if (video.srcObject instanceof MediaStream) {
        stopStream(video.srcObject);
        video.srcObject = null;
      }
    };
  }, [facing, isActive]);

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      onPlaying={() => onStarted()}
      style={{
        position: 'absolute',
        width: '100%',
        height: '100%',
        objectFit: 'cover',
        transform: facing === 'front' ? 'scaleX(-1)' : undefined,
      }}
    />
  );
}
