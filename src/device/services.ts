import { createContext, use, type ComponentType, type Ref } from 'react';

/** An upright JPEG on the device. A still photo's longer side is at most 2,048 px. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export type CameraPermission = 'granted' | 'undetermined' | 'denied';

export interface ViewfinderHandle {
  capturePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  isActive: boolean;
  isTorchOn: boolean;
  /** `capturePhoto` may be called only while the session runs. */
  onRunningChange(isRunning: boolean): void;
  /** Also reports an interruption, such as another app taking the camera. */
  onError(error: Error): void;
}

export interface CameraService {
  getPermission(): CameraPermission;
  requestPermission(): Promise<CameraPermission>;
  /** Fills its parent. Mount it only while the permission is `granted`. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface PhotoService {
  /** Resolves with an empty array when the user cancels. */
  pickFromGallery(maxCount: number): Promise<Photo[]>;
  appendToForm(form: FormData, fieldName: string, photo: Photo): Promise<void>;
}

export interface MapViewProps {
  latitude: number;
  longitude: number;
}

export interface MapService {
  /** A static map with one marker that fills its parent; null in a build without a Maps key. */
  MapView: ComponentType<MapViewProps> | null;
}

export interface PushToken {
  token: string;
  platform: 'ios' | 'android';
}

export interface PushMessage {
  title: string;
  body: string;
  orderId?: string;
  /** True when the order opens in the staff area. */
  isForStaff: boolean;
}

export type PushListener = (message: PushMessage) => void;
type Unsubscribe = () => void;

export interface PushService {
  /**
   * Asks for permission. Resolves with null on denial, or when the build cannot receive pushes.
   * Android's settings list the notifications under `channelName`.
   */
  register(channelName: string): Promise<PushToken | null>;
  /** Invalidates this device's token and removes the notifications already delivered. */
  unregister(): Promise<void>;
  /** Reports pushes that arrive in the foreground, for which the system shows no banner. */
  onReceive(listener: PushListener): Unsubscribe;
  /** Reports each tap once, including the one that launched the app. */
  onTap(listener: PushListener): Unsubscribe;
}

export interface TokenStore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

export interface SystemService {
  /** Resolves with false when no installed app opens `url`. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes the photos and documents that the other services left on the device. */
  deleteTemporaryFiles(): Promise<void>;
}

export interface HtmlDocument {
  html: string;
  /** The shared file's name, without an extension. */
  fileName: string;
  /** In points, 72 to the inch. */
  pageSize: { width: number; height: number };
}

export interface DocumentService {
  /** Also resolves when the user dismisses the print dialog. */
  print(document: HtmlDocument): Promise<void>;
  sharePdf(document: HtmlDocument): Promise<void>;
}

/** Everything that needs a phone. Each entry point supplies its own implementations. */
export interface Services {
  camera: CameraService;
  photos: PhotoService;
  maps: MapService;
  push: PushService;
  tokenStore: TokenStore;
  system: SystemService;
  documents: DocumentService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
