import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Ticket } from '@/services/api/generated';
import { Appear } from '@/shared/components/Appear';
import { IconTile } from '@/shared/components/Icon';
import { QrCode } from '@/shared/components/QrCode';
import { Text } from '@/shared/components/Text';

import { TICKET_STATUS_STYLES } from './TicketStatusTag';
import { useTicketLabels } from './useTicketLabels';

/** The QR code and the typed code of a valid ticket. Any other ticket explains why it has none. */
export function TicketCode({ ticket, size }: { ticket: Ticket; size: number }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { getHolderLabel } = useTicketLabels();
  const { status, qrPayload, ticketCode, usedAt } = ticket;

  if (status !== 'valid') {
    return (
      <Appear effect="spring" accessible style={[styles.notice, { minHeight: size }]}>
        <IconTile isRound size={Math.round(size / 3)} {...TICKET_STATUS_STYLES[status]} />
        <Text variant="title" align="center" maxFontSizeMultiplier={1}>
          {t(`tickets.notice.${status}.title`)}
        </Text>
        <Text color="onSurfaceVariant" align="center">
          {t(`tickets.notice.${status}.body`, { time: usedAt && formatTime(usedAt) })}
        </Text>
      </Appear>
    );
  }
  if (qrPayload === null) {
    return null;
  }
  return (
    <View style={styles.code}>
      <QrCode value={qrPayload} size={size} label={t('tickets.pager.qrCode', { holder: getHolderLabel(ticket) })} />
      <Text variant="bodyStrong" selectable maxFontSizeMultiplier={1.3} style={styles.ticketCode}>
        {ticketCode}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: spacing.lg },
  code: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  ticketCode: { letterSpacing: 2 },
});
