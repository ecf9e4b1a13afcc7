import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { durations, radii } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import { playHaptic } from '@/services/haptics';

import { Icon } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

const THUMB_TRAVEL = 20;
const OFF_THUMB_SCALE = 0.75;

type BaseRowProps = Omit<ListRowProps, 'onPress' | 'trailing' | 'role' | 'aria-checked'>;

interface ToggleRowProps extends BaseRowProps {
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

function SwitchIndicator({ isChecked, isDisabled }: { isChecked: boolean; isDisabled?: boolean }): ReactElement {
  const { colors } = useAppTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isChecked ? THUMB_TRAVEL : 0, { duration: durations.fade }) },
      { scale: withTiming(isChecked ? 1 : OFF_THUMB_SCALE, { duration: durations.fade }) },
    ],
  }));
  const trackColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };

  return (
    <View style={[styles.track, trackColors, isDisabled && styles.disabled]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: isChecked ? colors.onPrimary : colors.outline }, thumbStyle]}
      />
    </View>
  );
}

export function SwitchRow({ isChecked, onChange, ...props }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      trailing={<SwitchIndicator isChecked={isChecked} isDisabled={props.isDisabled} />}
      {...props}
    />
  );
}

/** The box leads the row, unless the row has its own `leading` element or `icon`. */
export function CheckboxRow({ isChecked, onChange, leading, ...props }: ToggleRowProps): ReactElement {
  const box = (
    <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} color={isChecked ? 'primary' : 'outline'} />
  );
  const isBoxLeading = !leading && !props.icon;

  return (
    <ListRow
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => {
        playHaptic('selection');
        onChange(!isChecked);
      }}
      leading={isBoxLeading ? <View style={styles.leadingBox}>{box}</View> : leading}
      trailing={!isBoxLeading && box}
      {...props}
    />
  );
}

interface RadioRowProps extends BaseRowProps {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, onPress, ...props }: RadioRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      trailing={
        <View style={props.isDisabled && styles.disabled}>
          <Icon name={isSelected ? 'radiobox-marked' : 'radiobox-blank'} color={isSelected ? 'primary' : 'outline'} />
        </View>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 52, height: 32, padding: 2, borderWidth: 2, borderRadius: radii.pill },
  thumb: { width: 24, height: 24, borderRadius: radii.pill },
  disabled: { opacity: 0.4 },
  leadingBox: { width: 40, alignItems: 'center' },
});
