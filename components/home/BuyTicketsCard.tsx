import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useBuyTicketsAction } from '@/components/tickets/useBuyTicketsAction';
import { spacing } from '@/constants/theme';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ZoneScene } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

/** Keeps the button in view on a short screen. */
const SCENE_HEIGHT_PER_WINDOW_HEIGHT = 0.225;

/** Shown when no visit is ahead. */
export function BuyTicketsCard({ hasVisitedBefore }: { hasVisitedBefore: boolean }): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const buyAction = useBuyTicketsAction();
  const visitor = hasVisitedBefore ? 'returning' : 'firstVisit';

  return (
    <Card padding={0}>
      <ZoneScene zoneId={hasVisitedBefore ? 'food' : 'transport'} height={height * SCENE_HEIGHT_PER_WINDOW_HEIGHT} />
      <View style={styles.body}>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.15}>
          {t(`home.prompt.${visitor}.title`)}
        </Text>
        <Text color="onSurfaceVariant">{t(buyAction ? `home.prompt.${visitor}.body` : 'tickets.empty.adultBody')}</Text>
        {buyAction && <Button {...buyAction} style={styles.action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs, padding: spacing.lg, paddingTop: 14 },
  action: { marginTop: spacing.sm },
});
