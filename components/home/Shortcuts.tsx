import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useBuyTicketsAction } from '@/components/tickets/useBuyTicketsAction';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';

/** `hasVisit` adds the way to the shop, because the card above then shows tickets instead of selling them. */
export function Shortcuts({ hasVisit }: { hasVisit: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buyAction = useBuyTicketsAction();

  return (
    <ListCard>
      {hasVisit && buyAction && (
        <ListRow
          icon={buyAction.icon}
          tone="primary"
          title={buyAction.label}
          subtitle={t('home.shortcuts.buyHint')}
          isDisabled={buyAction.isDisabled}
          onPress={buyAction.onPress}
        />
      )}
      <ListRow
        icon="qrcode-scan"
        tone="food"
        title={t('payments.title')}
        subtitle={t('home.shortcuts.payHint')}
        onPress={() => navigation.navigate('PayInVenue')}
      />
      <ListRow
        icon="party-popper"
        tone="media"
        title={t('home.shortcuts.events')}
        subtitle={t('home.shortcuts.eventsHint')}
        onPress={() => navigation.navigate('Tabs', { screen: 'Activities', params: { segment: 'events' } })}
      />
    </ListCard>
  );
}
