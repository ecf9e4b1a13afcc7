import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/Icon';
import { Illustration } from '@/shared/components/Illustration';
import { Text } from '@/shared/components/Text';

export function AddChildPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Card padding={10} onPress={() => navigation.navigate('ChildForm')} style={styles.card}>
      <Illustration name="empty-children" width={72} />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t('family.addChildPrompt.title')}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {t('family.addChildPrompt.message')}
        </Text>
      </View>
      <IconTile icon="plus" size={sizes.touchTarget} isRound />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  texts: { flex: 1 },
});
