import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LANGUAGE_NAMES } from '@/constants/languages';
import { useUpdateMe } from '@/hooks/apis/me/useUpdateMe';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGES, type Language } from '@/locales';
import { Banner } from '@/shared/components/Banner';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { RadioRow } from '@/shared/components/SelectionRows';
import { useAppDispatch } from '@/store/hooks';
import { languageSelected } from '@/store/preferencesSlice';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const currentLanguage = useLanguage();
  const updateMe = useUpdateMe();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const selectedLanguage = updateMe.isPending ? updateMe.variables.language : currentLanguage;

  const openSheet = (): void => {
    updateMe.reset();
    setIsSheetOpen(true);
  };
  const selectLanguage = (language: Language): void =>
    updateMe.mutate(
      { language },
      {
        onSuccess() {
          dispatch(languageSelected(language));
          setIsSheetOpen(false);
        },
      },
    );

  return (
    <>
      <ListRow
        icon="translate"
        title={t('profile.language.title')}
        value={LANGUAGE_NAMES[currentLanguage]}
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        isDismissible={!updateMe.isPending}
        title={t('profile.language.title')}
        message={t('profile.language.body')}
      >
        <View role="radiogroup" aria-label={t('profile.language.title')}>
          <ListCard tone="neutral">
            {LANGUAGES.map((language) => (
              <RadioRow
                key={language}
                title={LANGUAGE_NAMES[language]}
                isSelected={language === selectedLanguage}
                onPress={() => selectLanguage(language)}
              />
            ))}
          </ListCard>
        </View>
        {updateMe.isError && <Banner tone="error" message={getErrorMessage(updateMe.error)} />}
      </BottomSheet>
    </>
  );
}
