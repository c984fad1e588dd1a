import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CameraFacing } from '../../platform/types';

/** The operator aims the camera for a photo; the subject follows prompts during tracking. */
export type CameraMode = 'photo' | 'tracking';

const initialState: Record<CameraMode, CameraFacing> = { photo: 'back', tracking: 'front' };

/** The camera that was last chosen for each mode. */
export const cameraSlice = createSlice({
  name: 'camera',
  initialState,
  reducers: {
    cameraSwitched(state, { payload: mode }: PayloadAction<CameraMode>) {
      state[mode] = state[mode] === 'front' ? 'back' : 'front';
    },
  },
});

export const { cameraSwitched } = cameraSlice.actions;
