import { Asset } from 'expo-asset';

const FORMATS = { qr: 'QRCode', pdf417: 'PDF417', aztec: 'Aztec', datamatrix: 'DataMatrix' };

// Left alone, the library would fetch its engine from a CDN.
const overrides = { locateFile: () => Asset.fromModule(require('zxing-wasm/reader/zxing_reader.wasm')).uri };

export async function readBarcodes({ part }, { formats = ['qr'] } = {}) {
  const zxing = await import('zxing-wasm/reader');
  try {
    await zxing.prepareZXingModule({ overrides, fireImmediately: true });
  } catch (cause) {
    zxing.purgeZXingModule();
    throw Object.assign(new Error('The barcode reader did not load', { cause }), { code: 'could_not_load' });
  }
  const found = await zxing.readBarcodes(part, { formats: formats.map((name) => FORMATS[name]), textMode: 'Plain' });
  return found.filter(({ isValid }) => isValid).map(({ text }) => text);
}
