import { readPhoto } from './readPhoto';

const PHOTO_URI = 'file:///cache/photo.jpg';

test('deletes the photo after reading it', async () => {
  const deletePhoto = jest.fn();
  await readPhoto(PHOTO_URI, { ocrReader: { read: async () => [] }, camera: { deletePhoto } });
  expect(deletePhoto).toHaveBeenCalledWith(PHOTO_URI);
});

test('deletes the photo when reading fails', async () => {
  const deletePhoto = jest.fn();
  const ocrReader = { read: () => Promise.reject(new Error('unreadable')) };
  await expect(readPhoto(PHOTO_URI, { ocrReader, camera: { deletePhoto } })).rejects.toThrow();
  expect(deletePhoto).toHaveBeenCalledWith(PHOTO_URI);
});
