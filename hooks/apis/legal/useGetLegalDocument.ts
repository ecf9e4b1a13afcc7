import { useQuery } from '@tanstack/react-query';

import { useLanguage } from '@/hooks/useLanguage';
import { getLegalDocument, type LegalDocumentId } from '@/services/api/generated';

export function useGetLegalDocument(documentId: LegalDocumentId) {
  const language = useLanguage();
  return useQuery({
    queryKey: ['legalDocuments', documentId, language],
    queryFn: () => getLegalDocument(documentId, { language }),
  });
}
