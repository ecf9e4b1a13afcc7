import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { AppBar } from '@/shared/components/AppBar';
import { Illustration } from '@/shared/components/Illustration';
import { Screen } from '@/shared/components/Screen';

/** A form on a plain surface under the city's skyline. */
export function SkylineScreen({ children }: PropsWithChildren): ReactElement {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();

  return (
    <Screen
      isFullBleed
      header={
        <View style={{ paddingTop: insets.top }}>
          <AppBar />
        </View>
      }
    >
      <Illustration name="skyline-strip" />
      <View style={[styles.form, { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg }]}>
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.lg, paddingHorizontal: spacing.xl },
});
