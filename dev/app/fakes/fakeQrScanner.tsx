import { useEffect } from 'react';

import type { PermissionStatus } from '@/services/permissionStatus';
import type { QrCameraProps, QrScanner } from '@/services/qrScanner';

export interface FakeQrScanner extends QrScanner {
  /** Holds a QR code in front of the mounted camera. */
  scan(payload: string): void;
}

export function createFakeQrScanner(initialPermission: PermissionStatus): FakeQrScanner {
  const scanListeners = new Set<QrCameraProps['onScan']>();
  let permission = initialPermission;

  function FakeQrCamera({ onScan }: QrCameraProps): null {
    useEffect(() => {
      scanListeners.add(onScan);
      return () => void scanListeners.delete(onScan);
    }, [onScan]);
    return null;
  }

  return {
    Camera: FakeQrCamera,
    getPermission: async () => permission,
    async requestPermission() {
      permission = permission === 'denied' ? 'denied' : 'granted';
      return permission;
    },
    scan: (payload) => scanListeners.forEach((listener) => listener(payload)),
  };
}
