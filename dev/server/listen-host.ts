export const LOOPBACK_HOST = '127.0.0.1';

/** Where the dev server and the emulators listen, and the host of the URLs that they issue. */
export const DEV_HOST = process.env.DUSKDIAL_DEV_HOST || LOOPBACK_HOST;
