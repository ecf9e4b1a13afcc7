import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import type { Drag } from '@/helpers/plan/dragGeometry';
import { findActivity } from '@/helpers/plan/planItems';
import { findWarnings } from '@/helpers/plan/warnings';
import type { PlanItem } from '@/services/api/generated';
import { playHaptic } from '@/services/haptics';

import { DraggableRow } from './DraggableRow';
import { AutoScroller } from './DragScrollView';
import { PlanItemCard } from './PlanItemCard';
import { TimelineRow } from './TimelineRow';
import type { DayPlan } from './useDayPlan';

interface PlanTimelineProps {
  plan: DayPlan;
  isPast: boolean;
  isEditable: boolean;
  onOpenItem: (item: PlanItem) => void;
  onMoveItem: (sourceIndex: number, targetIndex: number) => void;
}

export function PlanTimeline({ plan, isPast, isEditable, onOpenItem, onMoveItem }: PlanTimelineProps): ReactElement {
  const { items, activities, children } = plan;
  const drag = useSharedValue<Drag | null>(null);
  const [heightsById, setHeightsById] = useState<Record<string, number>>({});
  const rowHeights = items.map(({ id }) => heightsById[id] ?? 0);
  const [listTop, setListTop] = useState(0);
  const itemOrder = items.map(({ id }) => id).join();
  const [itemOrderAtDragStart, setItemOrderAtDragStart] = useState<string>();
  // A drag holds indexes, so it is cancelled when another parent's edit changes the rows.
  const isDragging = itemOrderAtDragStart === itemOrder;
  useEffect(() => drag.set(null), [drag, itemOrder]);

  function startDrag(): void {
    playHaptic('impact');
    setItemOrderAtDragStart(itemOrder);
  }

  function finishDrag(sourceIndex: number, targetIndex: number): void {
    if (targetIndex !== sourceIndex) {
      onMoveItem(sourceIndex, targetIndex);
    }
    drag.set(null);
    setItemOrderAtDragStart(undefined);
  }

  return (
    <View onLayout={({ nativeEvent }) => setListTop(nativeEvent.layout.y)}>
      {isDragging && <AutoScroller drag={drag} rowHeights={rowHeights} listTop={listTop} />}
      {items.map((item, index) => {
        const warnings = isPast ? [] : findWarnings(item, plan);
        const isDraggable = isEditable && items.length > 1 && findActivity(activities, item) !== undefined;
        return (
          <DraggableRow
            key={item.id}
            index={index}
            rowHeights={rowHeights}
            drag={drag}
            onHeightChange={(height) => setHeightsById((heights) => ({ ...heights, [item.id]: height }))}
            onDragStart={startDrag}
            onDrop={(targetIndex) => finishDrag(index, targetIndex)}
          >
            {(dragHandle) => (
              <TimelineRow
                startTime={item.startTime}
                endTime={item.endTime}
                isLast={index === items.length - 1}
                hasWarning={warnings.length > 0}
              >
                <PlanItemCard
                  item={item}
                  attendees={children.filter(({ id }) => id === item.memberId)}
                  warnings={warnings}
                  onPress={() => onOpenItem(item)}
                  dragHandle={isDraggable && dragHandle}
                />
              </TimelineRow>
            )}
          </DraggableRow>
        );
      })}
    </View>
  );
}
