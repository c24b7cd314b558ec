import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Auth, Persistence, ReactNativeAsyncStorage } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore/lite';
import once from 'lodash/once';

import type { BackendConfig } from './backend-config';

declare module 'firebase/auth' {
  // The React Native build exports it, but the package publishes the types of its web build.
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

/** Evaluates each part of the Firebase SDK on first use, so that launch does not wait for it. */
export interface FirebaseLoader {
  loadAuth(): Promise<Auth>;
  loadFirestore(): Promise<Firestore>;
}

export function createFirebaseLoader({ apiKey, projectId }: BackendConfig): FirebaseLoader {
  const loadApp = once(async () => {
    const { initializeApp } = await import('firebase/app');
    return initializeApp({ apiKey, projectId });
  });
  const loadAuth = once(async () => {
    const { getReactNativePersistence, initializeAuth } = await import('firebase/auth');
    const persistence = getReactNativePersistence(AsyncStorage);
    return initializeAuth(await loadApp(), { persistence });
  });
  const loadFirestore = once(async () => {
    const { getFirestore } = await import('firebase/firestore/lite');
    // Firestore sends no ID token until authentication has been initialized.
    return getFirestore((await loadAuth()).app);
  });
  return { loadAuth, loadFirestore };
}
