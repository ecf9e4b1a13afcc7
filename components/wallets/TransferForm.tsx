import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import type { ChildWithBalance } from '@/helpers/wallets/childWithBalance';
import { validateTransferAmount } from '@/helpers/wallets/validateTransferAmount';
import { useCreateTransfer } from '@/hooks/apis/wallets/useCreateTransfer';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useLanguage } from '@/hooks/useLanguage';
import { announceMessage } from '@/services/announcements';
import { playHaptic } from '@/services/haptics';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { ConfirmSheet } from '@/shared/components/ConfirmSheet';
import { IconButton } from '@/shared/components/IconButton';
import { Note } from '@/shared/components/Note';
import { OfflineBanner } from '@/shared/components/OfflineBanner';
import { Screen } from '@/shared/components/Screen';
import { showToast } from '@/shared/components/Toast';

import { ChildSelector } from './ChildSelector';
import { TransferAmountField } from './TransferAmountField';
import { TransferPreview, type TransferDraft } from './TransferPreview';

interface TransferFormProps {
  options: ChildWithBalance[];
  source: ChildWithBalance;
  target: ChildWithBalance;
  onChangeChildren: (sourceId: string, targetId: string) => void;
}

export function TransferForm({ options, source, target, onChangeChildren }: TransferFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const transfer = useCreateTransfer();
  const [amountText, setAmountText] = useState('');
  // A snapshot: the live balances change as soon as the server applies the transfer, before its response arrives.
  const [draft, setDraft] = useState<TransferDraft | null>(null);
  const { allowLeaving } = useDiscardConfirmation(amountText !== '');

  const { amount, error } = validateTransferAmount(amountText, source.balance, useLanguage());
  // The transfer itself lowers the balance, which must not turn its amount into an error.
  const isErrorShown = error !== null && error !== 'empty' && draft === null && !transfer.isSuccess;

  function swapChildren(): void {
    playHaptic('selection');
    onChangeChildren(target.id, source.id);
    announceMessage(t('wallets.transfer.swapped', { source: target.name, target: source.name }));
  }

  function reviewTransfer(): void {
    if (error === null && isOnline) {
      transfer.reset();
      setDraft({ source, target, amount });
    }
  }

  function sendTransfer(confirmed: TransferDraft): void {
    transfer.mutate(
      { sourceMemberId: confirmed.source.id, targetMemberId: confirmed.target.id, amount: confirmed.amount },
      {
        onSuccess() {
          playHaptic('success');
          setDraft(null);
          setAmountText('');
          allowLeaving();
          navigation.goBack();
          showToast({
            message: t('wallets.transfer.sent', {
              amount: formatNumber(confirmed.amount),
              name: confirmed.target.name,
            }),
          });
        },
        onError: () => playHaptic('error'),
      },
    );
  }

  return (
    <Screen
      header={<AppBar leading="close" title={t('wallets.transfer.title')} />}
      footer={
        <Button
          label={t('wallets.transfer.review')}
          isDisabled={error !== null || !isOnline}
          onPress={reviewTransfer}
        />
      }
    >
      <OfflineBanner message={t('wallets.offline')} />
      <View style={styles.children}>
        <ChildSelector
          side="source"
          selectedChild={source}
          options={options}
          onSelect={(memberId) => (memberId === target.id ? swapChildren() : onChangeChildren(memberId, target.id))}
        />
        <ChildSelector
          side="target"
          selectedChild={target}
          options={options}
          onSelect={(memberId) => (memberId === source.id ? swapChildren() : onChangeChildren(source.id, memberId))}
        />
        <View style={styles.swap}>
          <IconButton
            variant="filled"
            icon="swap-horizontal"
            label={t('wallets.transfer.swap')}
            onPress={swapChildren}
          />
        </View>
      </View>
      <TransferAmountField
        text={amountText}
        amount={amount}
        maxAmount={source.balance}
        errorMessage={
          isErrorShown
            ? t(`wallets.transfer.refusals.${error}`, { name: source.name, balance: formatNumber(source.balance) })
            : undefined
        }
        onChangeText={setAmountText}
        onSubmit={reviewTransfer}
      />
      <Note text={t('wallets.transfer.note')} />
      {draft && (
        <ConfirmSheet
          isOpen
          title={t('wallets.transfer.question', { amount: formatNumber(draft.amount), name: draft.target.name })}
          confirmLabel={t('wallets.transfer.send', { amount: formatNumber(draft.amount) })}
          cancelLabel={t('wallets.transfer.goBack')}
          errorMessage={transfer.error ? getErrorMessage(transfer.error) : undefined}
          isBusy={transfer.isPending}
          isConfirmDisabled={!isOnline}
          onConfirm={() => sendTransfer(draft)}
          onClose={() => setDraft(null)}
        >
          <TransferPreview {...draft} />
        </ConfirmSheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  children: { flexDirection: 'row', gap: spacing.sm },
  swap: { position: 'absolute', top: 44, left: '50%', marginLeft: -sizes.touchTarget / 2 },
});
