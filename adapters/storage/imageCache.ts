import { Image } from 'expo-image';

/** Removes the scene photos, which are the app's only remote images. */
export async function clearImageCache(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
