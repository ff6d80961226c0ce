export type PermissionName =
  'notifications' | 'camera' | 'photoLibrary' | 'location';

/** `undetermined` means that the user has not been asked yet. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Prompts if the system still allows it, and returns the resulting status. */
  request(name: PermissionName): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
