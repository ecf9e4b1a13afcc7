import { render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';

import { deviceQrScanner } from './qrScanner';

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() }, CameraView: 'CameraView' }));

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedStatus) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await deviceQrScanner.requestPermission()).toBe(expectedStatus);
});

it('passes on the text of a scanned code', () => {
  const onScan = jest.fn();
  render(<deviceQrScanner.Camera onScan={onScan} onError={jest.fn()} />);

  screen.root.props.onBarcodeScanned({ type: 'qr', data: 'minikent:sign:1:entrance' });

  expect(onScan).toHaveBeenCalledWith('minikent:sign:1:entrance');
});
