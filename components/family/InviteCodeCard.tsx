import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { formatInviteCode } from '@/helpers/family/codes';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters } from '@/hooks/useFormatters';
import type { Invite } from '@/services/api/generated';
import { Appear } from '@/shared/components/Appear';
import { Card } from '@/shared/components/Card';
import { Skyline } from '@/shared/components/Illustration';
import { Note } from '@/shared/components/Note';
import { Text } from '@/shared/components/Text';

export function InviteCodeCard({ invite }: { invite: Invite }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { formatDateTime } = useFormatters();

  return (
    <Card padding={0}>
      <Skyline />
      <View style={styles.content}>
        <Text role="heading" variant="heading" align="center">
          {invite.name ? t('family.invite.readyFor', { name: invite.name }) : t('family.invite.ready')}
        </Text>
        <Appear effect="spring" style={[styles.codeBox, { backgroundColor: colors.primaryContainer }]}>
          <View accessible role="img" aria-label={t('family.invite.spokenCode', { code: [...invite.code].join(' ') })}>
            <Text variant="display" tone="primary" align="center" maxFontSizeMultiplier={1.1} style={styles.code}>
              {formatInviteCode(invite.code)}
            </Text>
          </View>
        </Appear>
        <Text variant="small" color="onSurfaceVariant" align="center">
          {t('family.invite.instructions')}
        </Text>
        <Note
          icon="clock-outline"
          text={t('family.invite.expires', { time: formatDateTime(invite.expiresAt) })}
          isCaption
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  codeBox: { paddingVertical: 14, borderRadius: radii.field },
  code: { letterSpacing: 3 },
});
