import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { createQrScanner } from '../../mobile/src/modules/qrScanner';
import { createSurroundings } from './support/surroundings';

const setUp = async (getDefaultCameraDevice = async () => ({ id: 'back' })) => {
  const { needs, setVisible } = createSurroundings('ios');
  const camera = { getDefaultCameraDevice, Camera: props => <View testID="camera" {...props} /> };
  const QrScanner = createQrScanner(
    () => ({ camera, barcodes: { useBarcodeScannerOutput: output => output } }),
    needs,
  );
  const props = { onScanned: jest.fn(), onUnavailable: jest.fn() };
  await renderAsync(<QrScanner {...props} />);
  return { ...props, setVisible };
};

test('a launch does not load the camera libraries', () => {
  const load = jest.fn();
  createQrScanner(load, createSurroundings('ios').needs);
  expect(load).not.toHaveBeenCalled();
});

test('a code that stays in view is reported once', async () => {
  const { onScanned, onUnavailable } = await setUp();
  const [{ onBarcodeScanned }] = screen.getByTestId('camera').props.outputs;
  onBarcodeScanned([]);
  [undefined, 'first', 'first', 'second'].forEach(rawValue => onBarcodeScanned([{ rawValue }]));
  expect(onScanned.mock.calls).toEqual([['first'], ['second']]);
  expect(onUnavailable).not.toHaveBeenCalled();
});

test.each([
  ['has no back camera', async () => undefined],
  ['cannot list its cameras', () => Promise.reject(new Error('Camera service died'))],
])('a phone that %s says so, and does not crash', async (_why, findCamera) => {
  const { onUnavailable } = await setUp(findCamera);
  expect(onUnavailable).toHaveBeenCalledTimes(1);
  expect(screen.queryByTestId('camera')).toBeNull();
});

test('a camera that fails says so', async () => {
  const { onUnavailable } = await setUp();
  fireEvent(screen.getByTestId('camera'), 'error', new Error('In use'));
  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('the camera rests while the app is hidden', async () => {
  const { setVisible } = await setUp();
  expect(screen.getByTestId('camera').props.isActive).toBe(true);
  act(() => setVisible(false));
  expect(screen.getByTestId('camera').props.isActive).toBe(false);
});
