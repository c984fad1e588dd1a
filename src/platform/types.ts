import type { ComponentType, Ref } from 'react';
import type { View } from 'react-native';

/** An image in a temporary file. Its receiver deletes it with `deleteTemporaryFile`. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type CameraFacing = 'front' | 'back';

/** Both methods resolve to the URI of an upright, unmirrored JPEG in a temporary file. */
export interface CameraHandle {
  takePhoto(): Promise<string>;
  /** Saves the next video frame at about 640 px. Needs `hasFrameOutput`; one call at a time. */
  captureFrame(): Promise<string>;
}

export interface CameraPreviewProps {
  ref: Ref<CameraHandle>;
  facing: CameraFacing;
  isActive: boolean;
  hasFrameOutput: boolean;
  /** Called each time the camera starts, also after `facing` or `isActive` changes. */
  onStarted(): void;
  onError(error: Error): void;
}

export interface CameraAdapter {
  /** Never prompts. */
  hasPermission(): Promise<boolean>;
  /** Prompts when the system still allows it, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
  /** Fills its parent, cropping the video to cover it. The front preview is mirrored. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface GalleryAdapter {
  /** Resolves to a temporary file's URI, or null on cancellation. */
  pickImage(): Promise<string | null>;
  /** Rejects with `PermissionDeniedError` when the photo library refuses access. */
  saveImage(uri: string): Promise<void>;
}

export interface ResizeOptions {
  maxSide: number;
  /** JPEG quality, from 0 to 100. */
  quality: number;
}

export interface ImageResizerAdapter {
  /** Writes a new upright JPEG that fits `maxSide`, and never enlarges. */
  resizeImage(uri: string, options: ResizeOptions): Promise<LocalImage>;
}

interface FileEntry {
  path: string;
  byteCount: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: string;
  timeoutMs: number;
}

/**
 * Each `path` is relative to a private directory that survives restarts and is excluded from
 * backups. Writing creates parent directories, and deleting a missing file is not an error.
 */
export interface FileAdapter {
  /** Resolves to the HTTP status. The file appears only when complete and only for status 200. */
  downloadFile(request: DownloadRequest): Promise<number>;
  /** Resolves to a URI that `Image` can show, or null when the file does not exist. */
  getFileUri(path: string): Promise<string | null>;
  readBase64(path: string): Promise<string>;
  /** Resolves to null when the file does not exist. */
  readText(path: string): Promise<string | null>;
  writeText(path: string, text: string): Promise<void>;
  /** Lists the files directly inside `directory`; a missing directory has none. */
  listFiles(directory: string): Promise<FileEntry[]>;
  /** Deletes a file, or a directory with its contents. */
  deletePath(path: string): Promise<void>;
  /** Adds the JPEG at `uri` to a multipart request body. */
  appendImagePart(formData: FormData, fieldName: string, uri: string): Promise<void>;
  /** Never rejects. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** Deletes every file left by the camera, the picker, the resizer and exports. */
  deleteAllTemporaryFiles(): Promise<void>;
}

export interface StorageAdapter {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface ConnectivityAdapter {
  /** Reports the current state and then every change. Returns the unsubscribe function. */
  addListener(listener: (isOnline: boolean) => void): () => void;
}

export type HapticType = 'selection' | 'success' | 'warning';

export interface HapticsAdapter {
  triggerHaptic(type: HapticType): void;
}

export interface DatePickerProps {
  label: string;
  value: Date;
  maximumDate?: Date;
  onPick(date: Date): void;
  onCancel(): void;
}

export interface ViewCaptureAdapter {
  /** Renders the whole view, off-screen parts included, to a temporary PNG file. */
  captureView(view: View, fileName: string): Promise<string>;
}

export interface PdfRequest {
  html: string;
  /** Without an extension. */
  fileName: string;
  /** Page size in points, with no margins. */
  pageWidth: number;
  pageHeight: number;
}

export interface PdfAdapter {
  /** Resolves to the URI of a temporary PDF file. */
  createPdf(request: PdfRequest): Promise<string>;
}

export interface SharedFile {
  uri: string;
  /** With its extension. */
  fileName: string;
  mimeType: 'image/png' | 'application/pdf';
}

export interface SharingAdapter {
  /** Opens the share sheet. Cancellation resolves too. */
  shareFile(file: SharedFile): Promise<void>;
  /** Deletes the copy that `shareFile` keeps for the receiving app. */
  deleteSharedCopy(): Promise<void>;
}

/** Everything that the app needs from the device. The entry point passes it to `App`. */
export interface PlatformAdapters {
  camera: CameraAdapter;
  gallery: GalleryAdapter;
  imageResizer: ImageResizerAdapter;
  files: FileAdapter;
  storage: StorageAdapter;
  connectivity: ConnectivityAdapter;
  haptics: HapticsAdapter;
  /** Mounted while a date is being chosen: an inline calendar on iOS, a dialog on Android. */
  DatePicker: ComponentType<DatePickerProps>;
  viewCapture: ViewCaptureAdapter;
  pdf: PdfAdapter;
  sharing: SharingAdapter;
}
