import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { lightTheme, radii, spacing } from '@/constants/theme';
import { formatTimeRange } from '@/helpers/formatting/formatTimeRange';
import { useFormatters } from '@/hooks/useFormatters';
import type { Ticket } from '@/services/api/generated';
import { Illustration } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

import { HolderAvatar } from './HolderAvatar';
import { Perforation } from './Perforation';
import { TicketCode } from './TicketCode';
import { TicketStatusTag } from './TicketStatusTag';
import { useTicketLabels } from './useTicketLabels';

const MAX_QR_SIZE = 320;
const MIN_QR_SIZE = 200;
/** The height of the holder, the perforation, the typed code and the session, which share the page with the QR code. */
const RESERVED_HEIGHT = 170;
const MIN_WIDTH_FOR_STATUS_TAG = 300;
/** A longer name gets smaller type, so that the QR code keeps its room. */
const MAX_TITLE_LENGTH = 12;
const MAX_FONT_SCALE = 1.15;

interface TicketPageProps {
  ticket: Ticket;
  width: number;
  height: number;
  isActive: boolean;
}

function SessionDetail({
  label,
  value,
  align,
}: {
  label: string;
  value: string;
  align: 'left' | 'right';
}): ReactElement {
  return (
    <View accessible>
      <Text variant="caption" color="onSurfaceVariant" align={align} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </Text>
      <Text variant="bodyStrong" align={align} maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

/** One full-screen ticket. It is white in both themes, so that the gate's scanner gets the most contrast. */
export const TicketPage = memo(function TicketPage({ ticket, width, height, isActive }: TicketPageProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { getHolderLabel, getTypeLabel } = useTicketLabels();
  const holderLabel = getHolderLabel(ticket);
  const qrSize = Math.min(MAX_QR_SIZE, width, Math.max(MIN_QR_SIZE, height - RESERVED_HEIGHT));

  return (
    <ThemeProvider theme={lightTheme}>
      <View aria-hidden={!isActive} style={[styles.page, { width, height }, !isActive && styles.inactivePage]}>
        <View accessible style={styles.holder}>
          <HolderAvatar ticket={ticket} size={52} />
          <View style={styles.holderTexts}>
            <Text
              variant={holderLabel.length > MAX_TITLE_LENGTH ? 'bodyStrong' : 'title'}
              numberOfLines={2}
              maxFontSizeMultiplier={1}
            >
              {holderLabel}
            </Text>
            <Text variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {getTypeLabel(ticket)}
            </Text>
          </View>
          {width >= MIN_WIDTH_FOR_STATUS_TAG && <TicketStatusTag status={ticket.status} />}
        </View>
        <Perforation />
        <ScrollView
          tabIndex={isActive ? 0 : -1}
          bounces={false}
          style={styles.body}
          contentContainerStyle={styles.bodyContent}
        >
          <TicketCode ticket={ticket} size={qrSize} />
          <View style={styles.session}>
            <SessionDetail label={t('tickets.date')} value={formatDate(ticket.date, 'weekday')} align="left" />
            <SessionDetail label={t('tickets.session')} value={formatTimeRange(ticket)} align="right" />
          </View>
          <Illustration name="skyline-strip" />
        </ScrollView>
      </View>
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  page: { borderRadius: radii.sheet, overflow: 'hidden' },
  inactivePage: { opacity: 0.7 },
  holder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    backgroundColor: lightTheme.colors.surface,
  },
  holderTexts: { flex: 1 },
  body: { backgroundColor: lightTheme.colors.surface },
  bodyContent: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.xs },
  session: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.lg },
});
