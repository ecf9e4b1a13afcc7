import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapLocation } from '@/helpers/map/locations';
import { playHaptic } from '@/services/haptics';
import { BottomSheet } from '@/shared/components/BottomSheet';
import { Button } from '@/shared/components/Button';
import { Text } from '@/shared/components/Text';

import { LocationSearch } from './LocationSearch';
import { useRecordPosition } from './useMapPosition';

interface PositionSheetProps {
  locations: MapLocation[];
  isOpen: boolean;
  onClose: () => void;
  /** False once the user has chosen the list over the camera. */
  hasScanButton?: boolean;
  onRecorded?: () => void;
}

export function PositionSheet({
  locations,
  isOpen,
  onClose,
  hasScanButton = true,
  onRecorded,
}: PositionSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordPosition = useRecordPosition();

  function openScanner(): void {
    onClose();
    navigation.navigate('SignScanner');
  }

  function selectLocation(location: MapLocation): void {
    playHaptic('selection');
    recordPosition(location);
    onClose();
    onRecorded?.();
  }

  return (
    <BottomSheet
      isOpen={isOpen}
      onClose={onClose}
      isFullHeight
      title={t('map.position.question')}
      message={hasScanButton ? t('map.position.scanHint') : t('map.position.listHint')}
    >
      {hasScanButton && (
        <>
          <Button icon="qrcode-scan" label={t('map.position.scanNearest')} onPress={openScanner} />
          <Text variant="smallStrong" color="onSurfaceVariant" align="center">
            {t('map.position.orPick')}
          </Text>
        </>
      )}
      <LocationSearch locations={locations} onSelect={selectLocation} />
    </BottomSheet>
  );
}
