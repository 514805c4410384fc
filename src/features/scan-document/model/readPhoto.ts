import { rebuildTable } from './rebuildTable';
import type { Services } from '../../../shared/services/services';

/** Reads the table in the photo, or null when there is none, and always deletes the photo. */
export async function readPhoto(
  photoUri: string,
  { ocrReader, camera }: Pick<Services, 'ocrReader' | 'camera'>,
): Promise<string[][] | null> {
  try {
    return rebuildTable(await ocrReader.read(photoUri));
  } finally {
    await camera.deletePhoto(photoUri);
  }
}
