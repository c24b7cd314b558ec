import type { CollectionReference } from 'firebase/firestore/lite';

import { favouriteRecordSchema } from '@/domain/account/favourite-records';
import type { FirebaseLoader } from '@/services/backend/firebase-loader';
import type { FavouriteStationDocument } from '@functions/api-types';

import type { RemoteFavourites } from './remote-favourites';

export function createFirestoreFavourites(firebaseLoader: FirebaseLoader | null): RemoteFavourites {
  async function getCollection(userId: string): Promise<CollectionReference> {
    if (!firebaseLoader) throw new Error('Favourites cannot sync: firebaseLoader is null');
    const { collection } = await import('firebase/firestore/lite');
    return collection(await firebaseLoader.loadFirestore(), 'users', userId, 'favouriteStations');
  }

  return {
    async listRecords(userId) {
      const { getDocs } = await import('firebase/firestore/lite');
      const { docs } = await getDocs(await getCollection(userId));
      // A document that this version cannot read does not hold up the others.
      return docs.flatMap((document) => {
        const { updatedAt, ...fields } = document.data();
        const station = { ...fields, stationId: document.id, lastPlayedAt: null };
        return favouriteRecordSchema.safeParse({ station, updatedAt }).data ?? [];
      });
    },

    async saveRecord(userId, { station, updatedAt }) {
      const { doc, setDoc } = await import('firebase/firestore/lite');
      const { stationId, lastPlayedAt, ...fields } = station;
      const document: FavouriteStationDocument = { ...fields, updatedAt };
      await setDoc(doc(await getCollection(userId), stationId), document);
    },
  };
}
