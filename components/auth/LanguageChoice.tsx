import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LANGUAGE_NAMES } from '@/constants/languages';
import { radii, sizes, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGES } from '@/locales';
import { playHaptic } from '@/services/haptics';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';
import { useAppDispatch } from '@/store/hooks';
import { languageSelected } from '@/store/preferencesSlice';

export function LanguageChoice(): ReactElement {
  const { t } = useTranslation();
  const { colors, tones } = useAppTheme();
  const dispatch = useAppDispatch();
  const currentLanguage = useLanguage();

  return (
    <View role="radiogroup" aria-label={t('profile.language.title')} style={styles.row}>
      {LANGUAGES.map((language) => {
        const isSelected = language === currentLanguage;
        const tone = isSelected ? 'primary' : 'neutral';
        const backgroundColor = tones[tone].background;
        return (
          <PressableScale
            key={language}
            role="radio"
            aria-checked={isSelected}
            aria-label={LANGUAGE_NAMES[language]}
            accessibilityLanguage={language}
            onPress={() => {
              playHaptic('selection');
              dispatch(languageSelected(language));
            }}
            style={[styles.option, { backgroundColor, borderColor: isSelected ? colors.primary : backgroundColor }]}
          >
            {isSelected && <Icon name="check-circle" size={18} tone={tone} />}
            <Text variant="smallStrong" tone={tone}>
              {LANGUAGE_NAMES[language]}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    borderWidth: 1.5,
    borderRadius: radii.field,
  },
});
