import type { FileAdapter } from '../../platform/types';

/** A serialisable multipart body. An array becomes a repeated field. */
export interface MultipartBody {
  imageUris: Record<string, string | string[]>;
  fields?: Record<string, string | string[] | boolean>;
}

export async function createFormData(
  files: FileAdapter,
  { imageUris, fields = {} }: MultipartBody,
): Promise<FormData> {
  const formData = new FormData();
  for (const [fieldName, values] of Object.entries(fields)) {
    for (const value of [values].flat()) {
      formData.append(fieldName, String(value));
    }
  }
  for (const [fieldName, uris] of Object.entries(imageUris)) {
    for (const uri of [uris].flat()) {
      await files.appendImagePart(formData, fieldName, uri);
    }
  }
  return formData;
}
