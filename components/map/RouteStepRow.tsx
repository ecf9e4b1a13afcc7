import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii } from '@/constants/theme';
import type { RouteStep } from '@/helpers/map/routeSteps';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatters, type Formatters } from '@/hooks/useFormatters';
import { Icon, type IconName } from '@/shared/components/Icon';
import { ListRow } from '@/shared/components/ListRow';
import { toIconName } from '@/shared/components/toIconName';

const TURN_ICONS = { left: 'arrow-left-top', right: 'arrow-right-top', ahead: 'arrow-up' } as const;
const FLOOR_LINK_ICONS = { lift: 'elevator-passenger', stairs: 'stairs' } as const;

interface StepText {
  icon: IconName;
  title: string;
  subtitle?: string;
}

function describeStep(
  step: RouteStep,
  destinationName: string,
  t: TFunction,
  localize: Formatters['localize'],
): StepText {
  switch (step.type) {
    case 'leave':
    case 'turn':
      return {
        icon: TURN_ICONS[step.side],
        title: t(`map.steps.${step.type}.${step.side}`),
        subtitle: step.landmark
          ? t('map.steps.walkPast', { meters: step.meters, name: localize(step.landmark.name) })
          : t('map.steps.walk', { meters: step.meters }),
      };
    case 'circle':
      return {
        icon: toIconName(step.square.icon),
        title: t('map.steps.circle', { name: localize(step.square.name) }),
        subtitle: t(`map.steps.circleSide.${step.side}`),
      };
    case 'changeFloor':
      return {
        icon: FLOOR_LINK_ICONS[step.floorLinkType],
        title: t(`map.steps.${step.floorLinkType}`, { floor: step.toFloor }),
        subtitle: t(`map.steps.floorLinkSide.${step.side}`),
      };
    case 'arrive':
      return { icon: 'flag-checkered', title: t(`map.steps.arrive.${step.side}`, { name: destinationName }) };
  }
}

interface RouteStepRowProps {
  step: RouteStep;
  destinationName: string;
  isHighlighted: boolean;
  onPress: () => void;
}

export function RouteStepRow({ step, destinationName, isHighlighted, onPress }: RouteStepRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { localize } = useFormatters();
  const { icon, title, subtitle } = describeStep(step, destinationName, t, localize);

  return (
    <ListRow
      testID="route-step"
      title={title}
      subtitle={subtitle}
      onPress={onPress}
      trailing={false}
      leading={
        <View style={[styles.badge, { backgroundColor: isHighlighted ? colors.primary : colors.primaryContainer }]}>
          <Icon name={icon} size={22} color={isHighlighted ? 'onPrimary' : 'onPrimaryContainer'} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  badge: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
