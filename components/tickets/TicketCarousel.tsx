import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View, type NativeScrollEvent } from 'react-native';

import { spacing } from '@/constants/theme';
import type { Ticket } from '@/services/api/generated';

import { TicketPage } from './TicketPage';

const PAGE_GAP = spacing.md;
/** Leaves the edge of the neighbouring ticket in view. */
const PAGE_MARGIN = 28;

/** The bars above and below the pages. The estimate serves only the first frame, before the list is measured. */
const ESTIMATED_CHROME_HEIGHT = 250;

interface TicketCarouselProps {
  tickets: Ticket[];
  activeIndex: number;
  onActiveIndexChange: (index: number) => void;
  ref: Ref<FlatList<Ticket>>;
}

export function TicketCarousel({ tickets, activeIndex, onActiveIndexChange, ref }: TicketCarouselProps): ReactElement {
  const windowSize = useWindowDimensions();
  const [initialIndex] = useState(activeIndex);
  const [pageHeight, setPageHeight] = useState(windowSize.height - ESTIMATED_CHROME_HEIGHT);
  const pageWidth = windowSize.width - 2 * PAGE_MARGIN;
  const pageInterval = pageWidth + PAGE_GAP;

  function updateActiveIndex({ contentOffset }: NativeScrollEvent): void {
    const index = Math.round(contentOffset.x / pageInterval);
    if (index !== activeIndex && index >= 0 && index < tickets.length) {
      onActiveIndexChange(index);
    }
  }

  return (
    <FlatList
      ref={ref}
      horizontal
      data={tickets}
      extraData={activeIndex}
      keyExtractor={(ticket) => ticket.id}
      renderItem={({ item, index }) => (
        <View style={styles.cell}>
          <TicketPage ticket={item} width={pageWidth} height={pageHeight} isActive={index === activeIndex} />
        </View>
      )}
      getItemLayout={(_tickets, index) => ({ index, length: pageInterval, offset: index * pageInterval })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      windowSize={3}
      snapToInterval={pageInterval}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => updateActiveIndex(nativeEvent)}
      onLayout={({ nativeEvent }) => setPageHeight(nativeEvent.layout.height)}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: PAGE_MARGIN - PAGE_GAP / 2 },
  cell: { paddingHorizontal: PAGE_GAP / 2 },
});
