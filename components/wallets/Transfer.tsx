import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMember } from '@/hooks/apis/members/useCurrentMember';
import { useGetChildWallets } from '@/hooks/apis/wallets/useGetChildWallets';
import { AppBar } from '@/shared/components/AppBar';
import type { ButtonProps } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { QueryContent } from '@/shared/components/QueryContent';
import { Screen } from '@/shared/components/Screen';

import { TransferForm } from './TransferForm';

export function Transfer({ sourceMemberId }: { sourceMemberId?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isParent } = useCurrentMember();
  const query = useGetChildWallets();
  const [selection, setSelection] = useState<{ sourceId?: string; targetId?: string }>({ sourceId: sourceMemberId });

  const options = query.data ?? [];
  const source = options.find((child) => child.id === selection.sourceId) ?? options[0];
  const targets = options.filter((child) => child !== source);
  const target = targets.find((child) => child.id === selection.targetId) ?? targets[0];

  if (source && target) {
    return (
      <TransferForm
        options={options}
        source={source}
        target={target}
        onChangeChildren={(sourceId, targetId) => setSelection({ sourceId, targetId })}
      />
    );
  }

  const addChildAction: ButtonProps = {
    icon: 'plus',
    label: t('wallets.transfer.empty.addChild'),
    onPress: () => navigation.navigate('ChildForm'),
  };
  return (
    <Screen header={<AppBar leading="close" title={t('wallets.transfer.title')} />}>
      <QueryContent query={query}>
        {() => (
          <EmptyState
            illustration="empty-children"
            title={t('wallets.transfer.empty.title')}
            message={t(isParent ? 'wallets.transfer.empty.parent' : 'wallets.transfer.empty.adult')}
            action={isParent ? addChildAction : undefined}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
