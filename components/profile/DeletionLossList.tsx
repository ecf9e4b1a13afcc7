import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { DeletionSummary, DeletionSummaryPerson } from '@/services/api/generated';
import { AvatarStack } from '@/shared/components/Avatar';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';

function LossRow({ text, children }: { text: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.picture}>{children}</View>
      <Text variant="smallStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

function PeopleLossRow({
  kind,
  people,
}: {
  kind: 'children' | 'otherAdults';
  people: DeletionSummaryPerson[];
}): ReactElement {
  const { t } = useTranslation();
  return (
    <LossRow text={t(`profile.deletion.${kind}`, { names: people.map(({ name }) => name).join(', ') })}>
      <AvatarStack avatarIds={people.map(({ avatarId }) => avatarId)} maxCount={2} ringColor="surfaceVariant" />
    </LossRow>
  );
}

export function DeletionLossList({ summary }: { summary: DeletionSummary }): ReactElement {
  const { t } = useTranslation();
  const { children, otherAdults, forfeitedTicketCount, refundedTicketCount, savedCardCount } = summary;

  return (
    <Card tone="neutral" padding={spacing.md} style={styles.list}>
      {children.length > 0 && <PeopleLossRow kind="children" people={children} />}
      {otherAdults.length > 0 && <PeopleLossRow kind="otherAdults" people={otherAdults} />}
      {forfeitedTicketCount > 0 && (
        <LossRow text={t('profile.deletion.forfeitedTickets', { count: forfeitedTicketCount })}>
          <IconTile icon="ticket-confirmation-outline" tone="error" size={36} />
        </LossRow>
      )}
      {refundedTicketCount > 0 && (
        <LossRow text={t('profile.deletion.refundedTickets', { count: refundedTicketCount })}>
          <IconTile icon="cash-refund" size={36} />
        </LossRow>
      )}
      {savedCardCount > 0 && (
        <LossRow text={t('profile.deletion.savedCards', { count: savedCardCount })}>
          <IconTile icon="credit-card-outline" size={36} />
        </LossRow>
      )}
      <LossRow text={t('profile.deletion.personalData')}>
        <IconTile icon="account-outline" size={36} />
      </LossRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  picture: { width: 58, alignItems: 'center' },
  text: { flex: 1 },
});
