import type { Request } from 'express';
import { ApiError } from './ApiError.js';
import type { AnyRequest } from './types.js';

export const MAX_IMAGE_MEGABYTES = 5;

/** A liveness check has the most files: one frontal image and five challenge frames. */
export const MAX_FILE_COUNT = 6;

export const UPLOAD_LIMITS = {
  fileSize: MAX_IMAGE_MEGABYTES * 1024 * 1024,
  files: MAX_FILE_COUNT,
  fields: 16,
  fieldSize: 1024,
};

export function isUpload(request: Request): boolean {
  return Boolean(request.is('multipart/form-data'));
}

export function getFiles(request: AnyRequest, fieldName: string): Buffer[] {
  const files = Array.isArray(request.files) ? request.files : [];
  return files.filter(file => file.fieldname === fieldName).map(file => file.buffer);
}

/** The request validator accepts a text part in place of a file, so the presence is checked here. */
export function requireFile(request: AnyRequest, fieldName: string): Buffer {
  const file = getFiles(request, fieldName).at(0);
  if (!file) throw new ApiError('VALIDATION_FAILED', `${fieldName} must be a file part`);
  return file;
}
