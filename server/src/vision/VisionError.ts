export type VisionErrorCode =
  'INVALID_IMAGE' | 'IMAGE_TOO_LARGE' | 'NO_FACE' | 'MULTIPLE_FACES' | 'FACE_TOO_SMALL';

/** The pipeline rejected its input image. Any other error from the pipeline is a defect. */
export class VisionError extends Error {
  override readonly name = 'VisionError';

  constructor(
    readonly errorCode: VisionErrorCode,
    message: string,
  ) {
    super(message);
  }
}
