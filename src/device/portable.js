import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { location } from './location.js';
import { network } from './network.js';
import { photos } from './photos.js';

/** The modules that also work in a browser. */
export const portable = {
  storage: AsyncStorage,
  newId: randomUUID,
  languages: () => getLocales().map(({ languageCode }) => languageCode),
  location,
  network,
  photos,
};
