import { scanFromURLAsync } from 'expo-camera';

/**
 * The texts of the barcodes in a picture from `pickPicture`, read on the device. `formats` are 'qr', 'pdf417',
 * 'aztec' and 'datamatrix'. iOS finds only QR codes in a picture.
 */
export const readBarcodes = async ({ uri }, { formats = ['qr'] } = {}) =>
  (await scanFromURLAsync(uri, formats)).map(({ data }) => data);
