import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { illustrations } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Appear } from '@/shared/components/Appear';
import { Button } from '@/shared/components/Button';
import { Logo } from '@/shared/components/Illustration';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';

import { ConnectionBanner } from './ConnectionBanner';
import { LanguageChoice } from './LanguageChoice';

const MIN_HERO_HEIGHT = 150;

export function Welcome(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();

  return (
    <Screen isFullBleed>
      <View style={[styles.logo, { paddingTop: insets.top + spacing.md }]}>
        <Logo />
      </View>
      <Appear style={styles.hero}>
        <Image
          source={illustrations['welcome-hero'].source}
          contentPosition="bottom"
          accessible={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      </Appear>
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
  logo: { alignItems: 'center', paddingBottom: spacing.sm },
  hero: { flexGrow: 1, minHeight: MIN_HERO_HEIGHT },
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
