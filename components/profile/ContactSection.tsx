import { openURL } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatPhone } from '@/helpers/profile/formatPhone';
import { useGetVenueDetails } from '@/hooks/apis/venue/useGetVenueDetails';
import { useServices } from '@/hooks/useServices';
import { Icon } from '@/shared/components/Icon';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { SectionHeader } from '@/shared/components/SectionHeader';
import { showToast } from '@/shared/components/Toast';

/** Renders nothing until the venue's contact details are known. */
export function ContactSection(): ReactElement | null {
  const { t } = useTranslation();
  const { textSharing } = useServices();
  const contact = useGetVenueDetails().data?.contact;

  if (!contact) {
    return null;
  }

  const copyText = async (text: string): Promise<void> => {
    await textSharing.copy(text);
    showToast({ message: t('profile.contact.copied') });
  };
  // `openURL` rejects on a tablet without a dialler and on a phone without a mail app.
  const openOrCopy = (url: string, text: string): Promise<unknown> => openURL(url).catch(() => copyText(text));

  return (
    <>
      <SectionHeader title={t('profile.contact.title')} />
      <ListCard>
        <ListRow
          icon="phone-outline"
          title={t('profile.contact.call')}
          subtitle={formatPhone(contact.phone)}
          onPress={() => openOrCopy(`tel:${contact.phone.replace(/[^+\d]/g, '')}`, contact.phone)}
        />
        <ListRow
          icon="email-outline"
          title={t('profile.contact.write')}
          subtitle={contact.email}
          onPress={() => openOrCopy(`mailto:${contact.email}`, contact.email)}
        />
        <ListRow
          icon="map-marker-outline"
          title={contact.companyName}
          subtitle={contact.address}
          trailing={<Icon name="content-copy" size={20} color="onSurfaceVariant" />}
          onPress={() => copyText(contact.address)}
        />
      </ListCard>
    </>
  );
}
