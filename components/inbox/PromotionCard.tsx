import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { toVenueDate } from '@/helpers/dates/venueTime';
import { useGetPromotions } from '@/hooks/apis/promotions/useGetPromotions';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { Card } from '@/shared/components/Card';
import { Gradient } from '@/shared/components/Gradient';
import { Icon } from '@/shared/components/Icon';
import { Illustration } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

import { usePromotionPeriod } from './usePromotionPeriod';

/** The latest promotion. The cached list can hold one that has ended since. */
export function PromotionCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { localize } = useFormatters();
  const formatPeriod = usePromotionPeriod();
  const today = toVenueDate(useNow());
  const promotion = useGetPromotions().data?.items.find(({ endDate }) => endDate >= today);

  if (!promotion) {
    return null;
  }
  return (
    <Card padding={0} onPress={() => navigation.navigate('Promotion', { promotionId: promotion.id })}>
      <Gradient variant="mino" style={styles.content}>
        <View style={styles.texts}>
          <Text variant="caption" color="onMino">
            {formatPeriod(promotion)}
          </Text>
          <Text variant="heading" color="onMino" numberOfLines={3}>
            {localize(promotion.title)}
          </Text>
          <View style={styles.link}>
            <Text variant="smallStrong" color="onMino" maxFontSizeMultiplier={1.1} style={styles.linkLabel}>
              {t('inbox.promotion.seeOffer')}
            </Text>
            <Icon name="chevron-right" size={18} color="onMino" />
          </View>
        </View>
        <Illustration name="promotion-parade" width="44%" />
      </Gradient>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexDirection: 'row', alignItems: 'flex-end' },
  texts: { flex: 1, alignSelf: 'center', gap: 2, paddingLeft: spacing.lg, paddingVertical: spacing.md },
  link: { flexDirection: 'row', alignItems: 'center' },
  linkLabel: { flexShrink: 1 },
});
