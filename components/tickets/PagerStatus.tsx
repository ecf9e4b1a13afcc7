import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { Icon } from '@/shared/components/Icon';
import { Tag } from '@/shared/components/Tag';
import { Text } from '@/shared/components/Text';

interface PagerStatusProps {
  isOffline: boolean;
  isTicketValid: boolean;
}

/** The line above the ticket. It keeps its height, so that the QR code does not move while it is being scanned. */
export function PagerStatus({ isOffline, isTicketValid }: PagerStatusProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.line}>
      {isOffline && (
        <Tag
          tone="warning"
          icon="cloud-off-outline"
          label={t(isTicketValid ? 'tickets.pager.offline' : 'common.offline.title')}
        />
      )}
      {!isOffline && isTicketValid && (
        <>
          <Icon name="brightness-6" size={18} color="onPrimaryGradient" />
          <Text variant="smallStrong" color="onPrimaryGradient" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {t('tickets.pager.brightness')}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 24,
    marginTop: -spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
