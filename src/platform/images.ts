import type {ComponentType, Ref} from 'react';
import type {StyleProp, ViewStyle} from 'react-native';
import type {Camera} from '../services/api/api.gen';
import type {PermissionStatus} from './common';

/** An image on the device. `uri` is accepted by React Native's `Image`. */
export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  /** Resolves to the URI of a temporary JPEG file. */
  capturePhoto(): Promise<string>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  camera: Camera;
  isActive: boolean;
  onError(error: Error): void;
  /** The camera resumes by itself, as when another app releases it. */
  onInterruptionChange(isInterrupted: boolean): void;
  style: StyleProp<ViewStyle>;
}

export interface CameraService {
  View: ComponentType<CameraViewProps>;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/** Both methods resolve to a temporary file's URI, or null on cancellation. */
export interface ImagePicker {
  pickFromLibrary(): Promise<string | null>;
  /** The caller obtains the camera permission first. */
  takePhoto(): Promise<string | null>;
}

export interface AuthenticatedImageProps {
  /** Absolute URL. */
  url: string;
  accessToken: string;
  resizeMode: 'cover' | 'contain';
  onError(): void;
  style: StyleProp<ViewStyle>;
}

export interface ImageService {
  /** Converts to an upright JPEG without metadata. Never enlarges. */
  resize(uri: string, maxEdge: number): Promise<LocalImage>;
  AuthenticatedView: ComponentType<AuthenticatedImageProps>;
  /** Erases every downloaded image from memory and disk. */
  clearCache(): Promise<void>;
}

/**
 * Holds JPEG files until they are uploaded. Callers persist the file name and
 * not the URI, because iOS moves the app's directory on each update.
 */
export interface FileStore {
  /** Moves a temporary file into the store and resolves to its file name. */
  save(uri: string): Promise<string>;
  getUri(fileName: string): string;
  /** Succeeds when the file does not exist. */
  remove(fileName: string): Promise<void>;
  removeAll(): Promise<void>;
  /** Adds the JPEG file at `uri` to `form` as the part `fieldName`. */
  appendToForm(form: FormData, fieldName: string, uri: string): Promise<void>;
}
