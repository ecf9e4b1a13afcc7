import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findBalance, type Child } from '@/helpers/family/members';
import { useGetChildren } from '@/hooks/apis/members/useGetChildren';
import { useRemoveMember } from '@/hooks/apis/members/useRemoveMember';
import { useGetWallets } from '@/hooks/apis/wallets/useGetWallets';
import { useFormatters } from '@/hooks/useFormatters';
import { Avatar } from '@/shared/components/Avatar';
import { Banner } from '@/shared/components/Banner';
import { IconTile } from '@/shared/components/Icon';
import { RadioRow } from '@/shared/components/SelectionRows';

import { DestructiveAction } from './DestructiveAction';

interface RemoveChildButtonProps {
  child: Child;
  onRemoved: () => void;
}

/** A balance goes to a sibling unless the parent chooses otherwise. The server moves it in the same transaction. */
export function RemoveChildButton({ child, onRemoved }: RemoveChildButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const removal = useRemoveMember();
  const { data: children = [] } = useGetChildren();
  const balance = findBalance(useGetWallets().data, child.id);
  const siblings = children.filter((sibling) => sibling.id !== child.id);

  /** Undefined until the parent chooses; null discards the balance. */
  const [chosenTargetId, setChosenTargetId] = useState<string | null>();
  const isTransferOffered = balance !== 0 && siblings.length > 0;
  const targetId = isTransferOffered && chosenTargetId !== null ? (chosenTargetId ?? siblings[0]?.id) : undefined;

  return (
    <DestructiveAction
      icon="account-remove-outline"
      label={t('family.removeChild.action')}
      title={t('family.removeChild.title', { name: child.name })}
      message={t('family.removeChild.message')}
      confirmLabel={t(targetId ? 'family.removeChild.transferAndRemove' : 'family.removeChild.action')}
      successMessage={t('family.memberRemoved', { name: child.name })}
      mutation={removal}
      onConfirm={() => removal.mutateAsync({ memberId: child.id, balanceTargetMemberId: targetId })}
      onCompleted={onRemoved}
    >
      {balance !== undefined && balance > 0 && (
        <Banner
          tone="mino"
          message={t(isTransferOffered ? 'family.removeChild.balanceOffer' : 'family.removeChild.balanceLost', {
            amount: formatNumber(balance),
          })}
        />
      )}
      {isTransferOffered && (
        <View role="radiogroup" aria-label={t('family.removeChild.balanceTarget')}>
          {siblings.map((sibling) => (
            <RadioRow
              key={sibling.id}
              leading={<Avatar avatarId={sibling.avatarId} />}
              title={sibling.name}
              isSelected={targetId === sibling.id}
              onPress={() => setChosenTargetId(sibling.id)}
            />
          ))}
          <RadioRow
            leading={<IconTile icon="trash-can-outline" tone="neutral" isRound />}
            title={t('family.removeChild.discardBalance')}
            isSelected={targetId === undefined}
            onPress={() => setChosenTargetId(null)}
          />
        </View>
      )}
    </DestructiveAction>
  );
}
