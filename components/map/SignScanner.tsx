import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapLocation } from '@/helpers/map/locations';
import { useServices } from '@/hooks/useServices';
import { playHaptic } from '@/services/haptics';
import { AppBar } from '@/shared/components/AppBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';

import { MapFallback } from './MapStates';
import { PositionSheet } from './PositionSheet';
import { SignViewfinder } from './SignViewfinder';
import { useCameraPermission } from './useCameraPermission';
import { useRecordPosition } from './useMapPosition';
import { useVenueLayout } from './useVenueLayout';

export function SignScanner(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { qrScanner } = useServices();
  const query = useVenueLayout();
  const permission = useCameraPermission();
  const recordPosition = useRecordPosition();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);

  const header = <AppBar leading="close" title={t('map.position.scan')} />;
  if (!query.data) return <MapFallback header={header} query={query} />;

  function completeScan(location: MapLocation): void {
    playHaptic('success');
    recordPosition(location);
    navigation.goBack();
  }

  const { locations } = query.data;
  const listAction = {
    icon: 'format-list-bulleted',
    label: t('map.position.pickFromList'),
    onPress: () => setIsSheetOpen(true),
  } as const;
  const recoveryActions = {
    denied: { label: t('map.scanner.openSettings'), onPress: () => void qrScanner.openSettings() },
    undetermined: { label: t('map.scanner.allowCamera'), onPress: permission.request },
    granted: { label: t('map.scanner.retry'), onPress: () => setHasCameraFailed(false) },
  };
  const recoveryAction =
    permission.status && (permission.status !== 'granted' || hasCameraFailed) && recoveryActions[permission.status];

  return (
    <Screen header={header}>
      {recoveryAction ? (
        <EmptyState
          illustration="empty-plan"
          title={hasCameraFailed ? t('map.scanner.failedTitle') : t('map.scanner.deniedTitle')}
          message={hasCameraFailed ? t('map.scanner.failedMessage') : t('map.scanner.deniedMessage')}
          action={listAction}
          secondaryAction={recoveryAction}
        />
      ) : (
        <>
          <SignViewfinder
            locations={locations}
            isPaused={permission.status !== 'granted' || isSheetOpen}
            onLocated={completeScan}
            onCameraError={() => setHasCameraFailed(true)}
          />
          <Button variant="tonal" {...listAction} />
        </>
      )}
      <PositionSheet
        locations={locations}
        hasScanButton={false}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        onRecorded={() => navigation.goBack()}
      />
    </Screen>
  );
}
