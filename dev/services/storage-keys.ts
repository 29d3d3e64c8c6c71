/** The localStorage entries of the stand-ins. Browser tests set them before the first page load. */
export const STORAGE_KEYS = {
  apiUrl: 'dev.apiUrl',
  token: 'dev.token',
  direction: 'dev.direction',
  /** A `PermissionStatus`, `unavailable` for a camera that fails to start, or `dismissed` for a refused prompt. */
  cameraState: 'dev.cameraState',
  /** `denied` refuses the photo library. */
  photoAccess: 'dev.photoAccess',
  /** `denied` refuses the location, and `unavailable` fails to determine it. */
  locationState: 'dev.locationState',
} as const;
