import type { Phone } from '../fakes/phone';
import type { BackgroundTask } from '../fakes/phoneActions';
import type { PhoneState, Photo } from '../fakes/phoneState';
import type { FileStore } from './fileStore';

export interface DeviceSeed {
  phone?: Partial<PhoneState>;
  /** The contents of the app's `KeyValueStore`. */
  storedValues?: Record<string, string>;
  /** For each path in the app's `ImageStore`, the sample file whose thumbnail it holds. */
  storedImages?: Record<string, string>;
}

/** The simulated phone and its storage. The top document owns it, and the app's frame shares it. */
export interface Device {
  phone: Phone;
  storedValues: Map<string, string>;
  storedImages: FileStore;
  resolvePhotoUri(photo: Photo): string;
  /** Adds `file` to Photos, captured now, whether or not it can be decoded. */
  importPhoto(file: File): Promise<Photo>;
  takeScreenshot(): Promise<Photo>;
  deletePhoto(assetId: string): void;
  changeOutsideApp(changes: Partial<PhoneState>): void;
  registerBackgroundTask(task: BackgroundTask): void;
  /** Waits for the app to register its task, and runs it. */
  runBackgroundTask(): Promise<void>;
  seed(seed: DeviceSeed): Promise<void>;
  /** Applies `changes` that the app reads only at launch, and reloads the page. */
  relaunch(changes?: Partial<PhoneState>): void;
  /** Deletes the app's storage and permissions, and reloads the page. */
  reinstall(): void;
  /** Deletes everything, and reloads the page. */
  reset(): void;
}

declare global {
  interface Window {
    devicePromise: Promise<Device>;
  }
}
