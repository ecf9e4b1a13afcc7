import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';

import { useRecordPosition, type KnownPosition } from './useMapPosition';

interface PositionPromptProps {
  stalePosition: KnownPosition | null;
  onPickPosition: () => void;
}

/** Asks for the start of a route, or for a confirmation of the last known one. */
export function PositionPrompt({ stalePosition, onPickPosition }: PositionPromptProps): ReactElement {
  const { t } = useTranslation();
  const { localize, formatDateTime } = useFormatters();
  const navigation = useNavigation();
  const recordPosition = useRecordPosition();

  if (stalePosition) {
    const { location, recordedAt } = stalePosition;
    return (
      <>
        <Text role="heading" variant="heading">
          {t('map.position.staleQuestion', { name: localize(location.name) })}
        </Text>
        <Text color="onSurfaceVariant">{t('map.position.staleHint', { time: formatDateTime(recordedAt) })}</Text>
        <Button icon="check" label={t('map.position.confirm')} onPress={() => recordPosition(location)} />
        <Button variant="tonal" label={t('map.position.moved')} onPress={onPickPosition} />
      </>
    );
  }
  return (
    <>
      <Text role="heading" variant="heading">
        {t('map.position.question')}
      </Text>
      <Text color="onSurfaceVariant">{t('map.position.scanHint')}</Text>
      <Button
        icon="qrcode-scan"
        label={t('map.position.scanNearest')}
        onPress={() => navigation.navigate('SignScanner')}
      />
      <Button
        variant="tonal"
        icon="format-list-bulleted"
        label={t('map.position.pickFromList')}
        onPress={onPickPosition}
      />
    </>
  );
}
