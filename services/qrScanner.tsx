import { Camera, CameraView } from 'expo-camera';
import type { ComponentType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { toPermissionStatus, type PermissionStatus } from './permissionStatus';

export interface QrCameraProps {
  /** Fires repeatedly while a code is in view. */
  onScan: (payload: string) => void;
}

export interface QrScanner {
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Fills its parent and scans while it is mounted. */
  Camera: ComponentType<QrCameraProps>;
}

function DeviceQrCamera({ onScan }: QrCameraProps): ReactElement {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}

export const deviceQrScanner: QrScanner = {
  getPermission: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
  requestPermission: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
  Camera: DeviceQrCamera,
};
