import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useGetLegalDocument } from '@/hooks/apis/legal/useGetLegalDocument';
import { useFormatters } from '@/hooks/useFormatters';
import type { LegalDocumentId } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Card } from '@/shared/components/Card';
import { Note } from '@/shared/components/Note';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { Text } from '@/shared/components/Text';

function DocumentSkeleton(): ReactElement {
  return (
    <Card style={styles.document}>
      {[0, 1, 2].map((index) => (
        <View key={index} style={styles.section}>
          <Skeleton width="50%" height={18} />
          <Skeleton />
          <Skeleton />
          <Skeleton width="70%" />
        </View>
      ))}
    </Card>
  );
}

export function LegalDocumentView({ documentId }: { documentId: LegalDocumentId }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const documentQuery = useGetLegalDocument(documentId);

  return (
    <Screen header={<AppBar title={t(`auth.legal.${documentId}`)} />}>
      <QueryContent query={documentQuery} skeleton={<DocumentSkeleton />}>
        {({ version, sections }) => (
          <>
            <Note isCaption icon="update" text={t('auth.legal.updatedOn', { date: formatDate(version, 'numeric') })} />
            <Card style={styles.document}>
              {sections.map(({ heading, paragraphs }) => (
                <View key={heading} style={styles.section}>
                  <Text role="heading" variant="heading">
                    {heading}
                  </Text>
                  {paragraphs.map((paragraph) => (
                    <Text key={paragraph} selectable color="onSurfaceVariant">
                      {paragraph}
                    </Text>
                  ))}
                </View>
              ))}
            </Card>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  document: { gap: spacing.xl },
  section: { gap: spacing.sm },
});
