import { useEffect } from 'react';

import type { PermissionStatus } from '@/services/permissionStatus';
import type { QrCameraProps, QrScanner } from '@/services/qrScanner';

export interface FakeQrScanner extends QrScanner {
  isScanning(): boolean;
  /** Holds a QR code in front of the mounted camera. */
  scan(payload: string): void;
  failCamera(): void;
}

export function createFakeQrScanner(initialPermission: PermissionStatus): FakeQrScanner {
  const cameras = new Set<QrCameraProps>();
  let permission = initialPermission;

  function FakeQrCamera(props: QrCameraProps): null {
    useEffect(() => {
      cameras.add(props);
      return () => void cameras.delete(props);
    }, [props]);
    return null;
  }

  return {
    Camera: FakeQrCamera,
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission;
    },
    /** Stands for a user who turns the permission on in the system settings. */
    async openSettings() {
      permission = 'granted';
    },
    isScanning: () => cameras.size > 0,
    scan: (payload) => cameras.forEach((camera) => camera.onScan(payload)),
    failCamera: () => cameras.forEach((camera) => camera.onError()),
  };
}
