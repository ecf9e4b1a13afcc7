import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { Ticket } from '@/services/api/generated';
import { PressableScale } from '@/shared/components/PressableScale';
import { Text } from '@/shared/components/Text';

import { HolderAvatar } from './HolderAvatar';
import { useTicketLabels } from './useTicketLabels';

const ITEM_WIDTH = 64;

interface HolderSelectorProps {
  tickets: Ticket[];
  activeIndex: number;
  onSelect: (index: number) => void;
}

export function HolderSelector({ tickets, activeIndex, onSelect }: HolderSelectorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { width } = useWindowDimensions();
  const { getHolderLabel } = useTicketLabels();
  const scrollViewRef = useRef<ScrollView>(null);

  useEffect(() => {
    const centeredOffset = (activeIndex + 0.5) * ITEM_WIDTH + spacing.lg - width / 2;
    scrollViewRef.current?.scrollTo({ x: Math.max(0, centeredOffset) });
  }, [activeIndex, width]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.selector}
      contentContainerStyle={styles.content}
    >
      {tickets.map((ticket, index) => (
        <PressableScale
          key={ticket.id}
          role="tab"
          aria-selected={index === activeIndex}
          aria-label={`${getHolderLabel(ticket)}, ${t(`tickets.status.${ticket.status}`)}`}
          onPress={() => onSelect(index)}
          style={styles.item}
        >
          <View style={[styles.ring, index === activeIndex && { borderColor: colors.onPrimaryGradient }]}>
            <HolderAvatar ticket={ticket} size={44} />
          </View>
          <Text variant="captionStrong" color="onPrimaryGradient" numberOfLines={1} maxFontSizeMultiplier={1.15}>
            {getHolderLabel(ticket).split(' ')[0]}
          </Text>
        </PressableScale>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  selector: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
  item: { width: ITEM_WIDTH, alignItems: 'center', gap: 2 },
  ring: { padding: 2, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
});
