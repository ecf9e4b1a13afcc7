import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { useExportMyData } from '@/hooks/apis/me/useExportMyData';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { User } from '@/services/api/generated';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { showToast } from '@/shared/components/Toast';

import { ConsentSwitchRow } from './ConsentSwitchRow';

function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const exportMyData = useExportMyData();

  return (
    <ListRow
      icon="tray-arrow-down"
      title={t('profile.privacy.export')}
      value="JSON"
      isDisabled={!isOnline || exportMyData.isPending}
      trailing={
        exportMyData.isPending ? <ActivityIndicator aria-label={t('ui.loading')} color={colors.primary} /> : undefined
      }
      onPress={() =>
        exportMyData.mutate(undefined, {
          onError: (error) => showToast({ tone: 'error', message: getErrorMessage(error) }),
        })
      }
    />
  );
}

export function PrivacySection({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={t('profile.privacy.title')} />
      <ListCard>
        <ConsentSwitchRow user={user} name="trackingConsent" icon="chart-box-outline" />
        <ExportRow />
        <ListRow
          icon="shield-check-outline"
          title={t('auth.legal.privacy')}
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'privacy' })}
        />
        <ListRow
          icon="file-document-outline"
          title={t('auth.legal.terms')}
          onPress={() => navigation.navigate('LegalDocument', { documentId: 'terms' })}
        />
      </ListCard>
    </>
  );
}
