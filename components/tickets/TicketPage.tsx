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
/** A shorter page drops the artwork and the labels, and gives their room to the QR code. */
const MIN_REGULAR_HEIGHT = 500;
/** The height of the holder, the perforation, the typed code and the session on a compact page. */
const COMPACT_RESERVED_HEIGHT = 150;
/** A longer name gets smaller type. */
const MAX_TITLE_LENGTH = 12;
const MAX_FONT_SCALE = 1.15;

interface TicketSectionProps {
  ticket: Ticket;
  isCompact: boolean;
}

function Holder({ ticket, isCompact }: TicketSectionProps): ReactElement {
  const { getHolderLabel, getTypeLabel } = useTicketLabels();
  const holderLabel = getHolderLabel(ticket);
  const hasLargeName = !isCompact && holderLabel.length <= MAX_TITLE_LENGTH;

  return (
    <View accessible style={[styles.holder, isCompact && styles.compactHolder]}>
      <HolderAvatar ticket={ticket} size={isCompact ? 44 : 52} />
      <View style={styles.holderTexts}>
        <Text variant={hasLargeName ? 'title' : 'heading'} numberOfLines={1} maxFontSizeMultiplier={1}>
          {holderLabel}
        </Text>
        <Text variant="small" color="onSurfaceVariant" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {getTypeLabel(ticket)}
        </Text>
      </View>
      {!isCompact && ticket.status === 'valid' && <TicketStatusTag status={ticket.status} />}
    </View>
  );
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

function Session({ ticket, isCompact }: TicketSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  if (isCompact) {
    return (
      <Text
        variant="small"
        color="onSurfaceVariant"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.compactSession}
      >
        {`${formatDate(ticket.date, 'weekday')} · ${formatTimeRange(ticket)}`}
      </Text>
    );
  }
  return (
    <>
      <View style={styles.session}>
        <SessionDetail label={t('tickets.date')} value={formatDate(ticket.date, 'medium')} align="left" />
        <SessionDetail label={t('tickets.session')} value={formatTimeRange(ticket)} align="right" />
      </View>
      <Illustration name="skyline-strip" />
    </>
  );
}

interface TicketPageProps {
  ticket: Ticket;
  width: number;
  height: number;
  isActive: boolean;
}

/** One full-screen ticket. It is white in both themes, so that the gate's scanner gets the most contrast. */
export const TicketPage = memo(function TicketPage({ ticket, width, height, isActive }: TicketPageProps): ReactElement {
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const qrSize = Math.min(MAX_QR_SIZE, width, height - COMPACT_RESERVED_HEIGHT);

  return (
    <ThemeProvider theme={lightTheme}>
      <View aria-hidden={!isActive} style={[styles.page, { width, height }]}>
        <Holder ticket={ticket} isCompact={isCompact} />
        <Perforation />
        <ScrollView
          tabIndex={isActive ? 0 : -1}
          bounces={false}
          style={styles.body}
          contentContainerStyle={styles.bodyContent}
        >
          <TicketCode ticket={ticket} size={qrSize} />
          <Session ticket={ticket} isCompact={isCompact} />
        </ScrollView>
      </View>
    </ThemeProvider>
  );
});

const styles = StyleSheet.create({
  page: { borderRadius: radii.sheet, overflow: 'hidden' },
  holder: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    backgroundColor: lightTheme.colors.surface,
  },
  compactHolder: { paddingTop: spacing.md, paddingBottom: 0 },
  compactSession: { paddingBottom: spacing.md },
  holderTexts: { flex: 1 },
  body: { backgroundColor: lightTheme.colors.surface },
  bodyContent: { flexGrow: 1, gap: spacing.xs },
  session: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
