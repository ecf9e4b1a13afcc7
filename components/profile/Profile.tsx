import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useGetPaymentMethods } from '@/hooks/apis/paymentMethods/useGetPaymentMethods';
import { TabHeader } from '@/shared/components/AppBar';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { SkeletonCards } from '@/shared/components/Skeleton';

import { AccountSection } from './AccountSection';
import { ContactSection } from './ContactSection';
import { LanguageRow } from './LanguageRow';
import { NotificationSection } from './NotificationSection';
import { PrivacySection } from './PrivacySection';
import { ProfileCard } from './ProfileCard';

export function Profile(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const meQuery = useGetMe();
  // An adult can still have cards from before they joined the family, and must be able to remove them.
  const hasSavedCards = Boolean(useGetPaymentMethods().data?.length);

  return (
    <Screen header={<TabHeader title={t('common.tabs.Profile')} />} onRefresh={meQuery.refetch}>
      <QueryContent query={meQuery} skeleton={<SkeletonCards count={3} />} offlineMessage={t('profile.offline')}>
        {(user) => (
          <>
            <ProfileCard user={user} />
            <ListCard>
              <LanguageRow />
              {(user.role === 'owner' || hasSavedCards) && (
                <ListRow
                  icon="credit-card-outline"
                  title={t('profile.savedCards')}
                  onPress={() => navigation.navigate('SavedCards')}
                />
              )}
            </ListCard>
            <NotificationSection user={user} />
            <PrivacySection user={user} />
          </>
        )}
      </QueryContent>
      {!meQuery.isPending && <AccountSection />}
      {meQuery.data && <ContactSection />}
    </Screen>
  );
}
