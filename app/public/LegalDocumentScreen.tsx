import type { ReactElement } from 'react';

import { LegalDocumentView } from '@/components/legal/LegalDocumentView';

import type { ScreenProps } from '../navigation/types';

export function LegalDocumentScreen({ route }: ScreenProps<'LegalDocument'>): ReactElement {
  return <LegalDocumentView documentId={route.params.documentId} />;
}
