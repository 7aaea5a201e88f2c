import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import type * as VisionCamera from 'react-native-vision-camera';
import type * as BarcodeScanner from 'react-native-vision-camera-barcode-scanner';
import type { Device, QrScannerProps } from '../types/device.types';

// One array for good: a new one makes the library rebuild the camera's output.
const QR_ONLY: BarcodeScanner.TargetBarcodeFormat[] = ['qr-code'];

interface Libraries {
  camera: typeof VisionCamera;
  barcodes: typeof BarcodeScanner;
}

// Not the library's own CodeScanner, which throws while the list of cameras is still loading.
export const createQrScanner = (
  loadLibraries: () => Libraries,
  { background }: Pick<Device, 'background'>,
): Device['QrScanner'] => {
  const QrScanner = ({ onScanned, onUnavailable }: QrScannerProps) => {
    const { Camera, getDefaultCameraDevice } = loadLibraries().camera;
    const { useBarcodeScannerOutput } = loadLibraries().barcodes;
    const [backCamera, setBackCamera] = useState<VisionCamera.CameraDevice | 'missing' | null>(
      null,
    );
    const [isVisible, setVisible] = useState(background.isAppVisible);
    const lastText = useRef<string>(null);
    const giveUp = useEffectEvent(onUnavailable);

    useEffect(() => background.onVisibilityChange(setVisible), []);
    useEffect(() => {
      getDefaultCameraDevice('back').then(
        found => setBackCamera(found ?? 'missing'),
        () => setBackCamera('missing'),
      );
    }, [getDefaultCameraDevice]);
    useEffect(() => {
      if (backCamera === 'missing') giveUp();
    }, [backCamera]);

    const output = useBarcodeScannerOutput({
      barcodeFormats: QR_ONLY,
      // Called for every frame in which a code is in view.
      onBarcodeScanned([code]) {
        if (!code?.rawValue || code.rawValue === lastText.current) return;
        lastText.current = code.rawValue;
        onScanned(code.rawValue);
      },
      onError: onUnavailable,
    });

    if (!backCamera || backCamera === 'missing') return null;
    return (
      <Camera
        style={StyleSheet.absoluteFill}
        device={backCamera}
        outputs={[output]}
        isActive={isVisible}
        onError={onUnavailable}
      />
    );
  };
  return QrScanner;
};
