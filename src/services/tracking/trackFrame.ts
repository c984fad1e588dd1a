import { createFormData } from '../api/createFormData';
import type { Services } from '../ServicesContext';
import type { TrackedFrame } from './types';

const TRACKING_TIMEOUT_MS = 2000;

/** Bypasses the store, which would notify every subscriber twice for each frame. */
export async function trackFrame(
  { apiClient, platform }: Services,
  uri: string,
  signal: AbortSignal,
): Promise<TrackedFrame> {
  const formData = await createFormData(platform.files, { imageUris: { image: uri } });
  const { data } = await apiClient.post<TrackedFrame>('/track', formData, {
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: TRACKING_TIMEOUT_MS,
    signal,
  });
  return data;
}
