import { Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { toPermissionStatus, type PermissionStatus } from './permissionStatus';

export interface QrCameraProps {
  /** Fires repeatedly while a code is in view. */
  onScan: (payload: string) => void;
  /** The camera could not start, for example because another app holds it. */
  onError: () => void;
}

export interface QrScanner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
  /** Fills its parent and scans while it is mounted. */
  Camera: ComponentType<QrCameraProps>;
}

function DeviceQrCamera({ onScan, onError }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={() => onError()}
    />
  );
}

export const deviceQrScanner: QrScanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  openSettings: () => Linking.openSettings(),
  Camera: DeviceQrCamera,
};
