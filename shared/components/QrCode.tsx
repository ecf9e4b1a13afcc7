import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { plainRenderer, QrCodeSvg } from 'react-native-qr-svg';

import { useAppTheme } from '@/hooks/useAppTheme';

const QUIET_ZONE_MODULE_COUNT = 4;
/** The smallest QR version has the widest modules, so its quiet zone suffices for every payload. */
const MIN_MODULE_COUNT = 21;
const QUIET_ZONE_RATIO = QUIET_ZONE_MODULE_COUNT / (MIN_MODULE_COUNT + 2 * QUIET_ZONE_MODULE_COUNT);

/** The library insets each module by default, which draws hairlines between them. */
const SEAMLESS_RENDERER = { ...plainRenderer, options: { padding: 0 } };

interface QrCodeProps {
  value: string;
  /** The side length, including the quiet zone. */
  size: number;
  /** Read by screen readers. */
  label: string;
  testID?: string;
}

export const QrCode = memo(function QrCode({ value, size, label, testID }: QrCodeProps): ReactElement {
  const { colors } = useAppTheme();
  const padding = Math.ceil(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      testID={testID}
      style={{ width: size, height: size, padding, borderRadius: padding / 4, backgroundColor: colors.white }}
    >
      <QrCodeSvg value={value} frameSize={size - 2 * padding} renderer={SEAMLESS_RENDERER} dotColor={colors.black} />
    </View>
  );
});
