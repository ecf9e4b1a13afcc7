import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useGetMe } from '@/hooks/apis/me/useGetMe';
import { useGetPromotion } from '@/hooks/apis/promotions/useGetPromotion';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { isResourceUnavailable, toApiError } from '@/services/api/apiError';
import type { Promotion } from '@/services/api/generated';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { Gradient } from '@/shared/components/Gradient';
import { Illustration } from '@/shared/components/Illustration';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';
import { Skeleton } from '@/shared/components/Skeleton';
import { Tag } from '@/shared/components/Tag';
import { Text } from '@/shared/components/Text';

import { usePromotionPeriod } from './usePromotionPeriod';

function PromotionContent({ promotion }: { promotion: Promotion }): ReactElement {
  const { localize } = useFormatters();
  const formatPeriod = usePromotionPeriod();

  return (
    <>
      <Card padding={0}>
        <Gradient variant="mino">
          <Illustration name="promotion-parade" />
        </Gradient>
      </Card>
      <Card style={styles.details}>
        <Tag tone="mino" icon="calendar-blank-outline" label={formatPeriod(promotion)} />
        <Text role="heading" variant="title">
          {localize(promotion.title)}
        </Text>
        <Text color="onSurfaceVariant">{localize(promotion.body)}</Text>
      </Card>
    </>
  );
}

export function PromotionDetail({ promotionId }: { promotionId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isParent = useGetMe().data?.role === 'owner';
  const query = useGetPromotion(promotionId);
  const header = <AppBar title={t('inbox.promotion.title')} />;

  // A link can carry an id that no promotion could have, which the server refuses as invalid.
  if (isResourceUnavailable(query.error) || toApiError(query.error).code === 'validation_failed') {
    return (
      <Screen header={header}>
        <EmptyState
          illustration="empty-inbox"
          title={t('inbox.promotion.ended.title')}
          message={t('inbox.promotion.ended.body')}
          action={{ label: t('ui.back'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const footer = isParent && query.data && (
    <Button
      icon="ticket-confirmation-outline"
      label={t('inbox.promotion.buyTickets')}
      isDisabled={!isOnline}
      onPress={() => navigation.navigate('TicketShop')}
    />
  );
  return (
    <Screen header={header} footer={footer || undefined}>
      <QueryContent query={query} skeleton={<Skeleton height={360} radius={radii.card} />}>
        {(promotion) => <PromotionContent promotion={promotion} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  details: { alignItems: 'flex-start', gap: spacing.sm },
});
