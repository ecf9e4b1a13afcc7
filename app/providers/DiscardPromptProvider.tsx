import { useCallback, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardPromptContext } from '@/hooks/useDiscardConfirmation';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';

export function DiscardPromptProvider({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const [prompt, setPrompt] = useState<{ onDiscard: () => void } | null>(null);

  const showPrompt = useCallback((onDiscard: () => void) => setPrompt({ onDiscard }), []);

  return (
    <DiscardPromptContext value={showPrompt}>
      {children}
      <ConfirmSheet
        isOpen={prompt !== null}
        isDanger
        title={t('common.discard.title')}
        message={t('common.discard.body')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onClose={() => setPrompt(null)}
        onConfirm={() => {
          setPrompt(null);
          prompt?.onDiscard();
        }}
      />
    </DiscardPromptContext>
  );
}
