import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { findLocation, type MapLocation } from '@/helpers/map/locations';
import { parseSignPayload } from '@/helpers/map/signPayload';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useIsAppActive } from '@/hooks/useIsAppActive';
import { useServices } from '@/hooks/useServices';
import { playHaptic } from '@/services/haptics';
import { Banner } from '@/shared/components/Banner';
import { Text } from '@/shared/components/Text';

const CORNER_SIZE = 44;
const CORNER_WIDTH = 5;

type ScanRefusal = 'notASign' | 'unsupportedVersion' | 'unknownLocation';

interface SignViewfinderProps {
  locations: MapLocation[];
  isPaused: boolean;
  onLocated: (location: MapLocation) => void;
  onCameraError: () => void;
}

export function SignViewfinder({ locations, isPaused, onLocated, onCameraError }: SignViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { qrScanner } = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [refusal, setRefusal] = useState<ScanRefusal | null>(null);
  const isLocatedRef = useRef(false);

  useEffect(() => {
    if (refusal) playHaptic('error');
  }, [refusal]);

  function handleScan(payload: string): void {
    // The camera reports a code on every frame, also while the screen is closing.
    if (isLocatedRef.current) return;

    const sign = parseSignPayload(payload);
    const location = sign.type === 'sign' ? findLocation(locations, sign) : undefined;
    if (location) {
      isLocatedRef.current = true;
      onLocated(location);
    } else {
      setRefusal(sign.type === 'sign' ? 'unknownLocation' : sign.type);
    }
  }

  return (
    <>
      <View style={[styles.camera, { backgroundColor: colors.ink }]}>
        {isFocused && isAppActive && !isPaused && <qrScanner.Camera onScan={handleScan} onError={onCameraError} />}
        <View style={styles.frame}>
          {[styles.topLeft, styles.topRight, styles.bottomRight, styles.bottomLeft].map((cornerStyle, index) => (
            <View key={index} style={[styles.corner, cornerStyle, { borderColor: colors.white }]} />
          ))}
        </View>
      </View>
      {refusal ? (
        <Banner tone="warning" message={t(`map.scanner.${refusal}`)} />
      ) : (
        <Text color="onSurfaceVariant" align="center" style={styles.hint}>
          {t('map.scanner.hint')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  camera: {
    flex: 1,
    minHeight: 240,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.sheet,
  },
  frame: { width: '64%', aspectRatio: 1 },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderTopWidth: CORNER_WIDTH,
    borderLeftWidth: CORNER_WIDTH,
    borderTopLeftRadius: radii.bar,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0, transform: [{ rotate: '90deg' }] },
  bottomRight: { bottom: 0, right: 0, transform: [{ rotate: '180deg' }] },
  bottomLeft: { bottom: 0, left: 0, transform: [{ rotate: '270deg' }] },
  hint: { paddingHorizontal: spacing.lg },
});
