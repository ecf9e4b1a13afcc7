import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Button } from '@/shared/components/Button';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';

import { ConnectionBanner } from './ConnectionBanner';
import { LanguageChoice } from './LanguageChoice';
import { WelcomeHero } from './WelcomeHero';

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <Screen isFullBleed>
      <WelcomeHero />
      <View style={[styles.panel, { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.xs }]}>
        <View style={styles.heading}>
          <Text role="heading" variant="display" align="center" maxFontSizeMultiplier={1}>
            {t('auth.welcome.title')}
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {t('auth.welcome.body')}
          </Text>
        </View>
        <ConnectionBanner />
        <LanguageChoice />
        <View>
          <Button label={t('auth.signUp.title')} onPress={() => navigation.navigate('SignUp')} />
          <Button variant="text" label={t('auth.welcome.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  heading: { gap: spacing.sm },
});
