import { Asset } from 'expo-asset';

export interface SamplePhoto {
  name: string;
  uri: string;
}

/** README.md, one directory up, credits each photo. */
export const SAMPLE_PHOTOS: SamplePhoto[] = [
  { name: 'Raccoon', uri: Asset.fromModule(require('./raccoon.jpg')).uri },
  { name: 'Astronaut', uri: Asset.fromModule(require('./astronaut.png')).uri },
  { name: 'Coffee', uri: Asset.fromModule(require('./coffee.png')).uri },
  { name: 'Rocket', uri: Asset.fromModule(require('./rocket.jpg')).uri },
];

export async function fetchSamplePhoto({ uri }: SamplePhoto): Promise<Blob> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`${uri} returned HTTP ${response.status}`);
  return response.blob();
}
