import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';

const BACKGROUND_END_LOCATION = 0.78;

interface GradientProps extends ViewProps {
  variant: 'background' | 'primary' | 'mino';
}

export function Gradient({ variant, ...props }: GradientProps): ReactElement {
  const { colors } = useAppTheme();

  if (variant === 'background') {
    return (
      <LinearGradient
        colors={[colors.backgroundStart, colors.backgroundEnd]}
        locations={[0, BACKGROUND_END_LOCATION]}
        {...props}
      />
    );
  }
  return (
    <LinearGradient
      colors={[colors[`${variant}GradientStart`], colors[`${variant}GradientEnd`]]}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      {...props}
    />
  );
}
