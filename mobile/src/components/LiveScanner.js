import { CameraView, useCameraPermissions } from 'expo-camera';
import { useState } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { toastFailure } from '#services/feedback';
import { layout } from '#styles/layout';

const BARCODES = { barcodeTypes: ['pdf417', 'aztec', 'qr', 'datamatrix'] };

/** A button that opens the camera, which stays open until `onScan(text)` returns true. */
export function LiveScanner({ label, aim, onScan }) {
  const [, askPermission] = useCameraPermissions();
  const [open, setOpen] = useState(false);

  async function start() {
    if ((await askPermission()).granted) setOpen(true);
    else toastFailure('camera_refused');
  }
  function fail() {
    setOpen(false);
    toastFailure('camera_missing');
  }

  return (
    <>
      <Button kind="tonal" icon="barcode-scan" onPress={start}>
        {label}
      </Button>
      {open && (
        <Sheet title={aim} onClose={() => setOpen(false)} tall>
          <CameraView
            testID="camera"
            style={layout.fill}
            barcodeScannerSettings={BARCODES}
            onBarcodeScanned={({ data }) => onScan(data) && setOpen(false)}
            onMountError={fail}
          />
        </Sheet>
      )}
    </>
  );
}
