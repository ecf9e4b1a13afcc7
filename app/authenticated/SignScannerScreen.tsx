import type { ReactElement } from 'react';

import { SignScanner } from '@/components/map/SignScanner';

export function SignScannerScreen(): ReactElement {
  return <SignScanner />;
}
