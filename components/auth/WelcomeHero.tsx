import { Image } from 'expo-image';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { illustrations } from '@/constants/artwork';
import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { Appear } from '@/shared/components/Appear';
import { Logo } from '@/shared/components/Illustration';

/** The colour of the artwork's bottom edge, which continues behind the corners of the panel below it. */
const GROUND_COLOR = '#F6E8CD';
const MIN_ARTWORK_HEIGHT = 130;
const FADE_HEIGHT = 36;

/** Takes the height that the screen has left. A short screen crops the artwork's top, which fades into the sky. */
export function WelcomeHero(): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.hero, { backgroundColor: colors.backgroundStart }]}>
      <View style={[styles.logo, { paddingTop: insets.top + spacing.md }]}>
        <Logo />
      </View>
      <Appear style={styles.artwork}>
        <Image
          source={illustrations['welcome-hero'].source}
          contentPosition="bottom"
          accessible={false}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient colors={[colors.backgroundStart, `${colors.backgroundStart}00`]} style={styles.fade} />
      </Appear>
      <View style={styles.ground} />
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  logo: { alignItems: 'center' },
  artwork: { flexGrow: 1, minHeight: MIN_ARTWORK_HEIGHT },
  fade: { height: FADE_HEIGHT },
  ground: { height: radii.sheet, marginTop: -1, backgroundColor: GROUND_COLOR },
});
