import type { DeviceLibrary } from './device-library';

/** Each platform has its own file, because each imports a native module that the other lacks. */
export const nativeDeviceLibrary: DeviceLibrary;
