import type { FloorLinkType, MapNode } from '@/services/api/generated';

import type { MapLocation } from './locations';
import type { Route, RouteLeg } from './shortestPath';
import { getDistance, type Point, type WalkwayGraph } from './walkwayGraph';

const MIN_TURN_RADIANS = Math.PI / 6;

/** A shorter straight at either end of a leg is the way through a door, which needs no step of its own. */
const MAX_DOORWAY_METERS = 6;

/** Allows for the rounded coordinates of the nodes that circle a square. */
const SQUARE_RADIUS_TOLERANCE = 1.1;

export type Side = 'left' | 'right' | 'ahead';

type Instruction =
  /** `leave` is a turn with the door behind. `landmark` is passed on the way. */
  | { type: 'leave' | 'turn'; side: Side; meters: number; landmark?: MapLocation }
  /** `side` is where the square's centre stays. */
  | { type: 'circle'; side: Side; square: MapLocation }
  | { type: 'changeFloor'; side: Side; floorLinkType: FloorLinkType; toFloor: number }
  | { type: 'arrive'; side: Side };

export type RouteStep = Instruction & { floor: number; points: Point[] };

export interface StepContext {
  graph: WalkwayGraph;
  locations: MapLocation[];
  metersPerUnit: number;
}

/** Consecutive edges that form one straight line, or one arc around `square`. */
interface Stretch {
  nodes: MapNode[];
  length: number;
  entrySide: Side;
  square?: MapLocation;
}

/** The y axis points down, so a positive angle is a right turn. */
function getTurnSide(from: Point, via: Point, to: Point): Side {
  const difference = Math.atan2(to.y - via.y, to.x - via.x) - Math.atan2(via.y - from.y, via.x - from.x);
  const angle = Math.atan2(Math.sin(difference), Math.cos(difference));
  if (Math.abs(angle) < MIN_TURN_RADIANS) return 'ahead';
  return angle > 0 ? 'right' : 'left';
}

function findCircledSquare({ graph, locations }: StepContext, from: MapNode, to: MapNode): MapLocation | undefined {
  return locations.find(({ type, floor, nodeId, pin }) => {
    const squareNode = type === 'square' && floor === from.floor && graph.nodesById.get(nodeId);
    const radius = squareNode ? getDistance(squareNode, pin) * SQUARE_RADIUS_TOLERANCE : 0;
    return getDistance(from, pin) < radius && getDistance(to, pin) < radius;
  });
}

function splitIntoStretches(context: StepContext, nodes: MapNode[]): Stretch[] {
  const stretches: Stretch[] = [];
  for (const [index, from] of nodes.entries()) {
    const [previous, to] = [nodes[index - 1], nodes[index + 1]];
    if (!to) break;

    const entrySide = previous ? getTurnSide(previous, from, to) : 'ahead';
    const square = findCircledSquare(context, from, to);
    const stretch = stretches.at(-1);
    if (stretch && stretch.square === square && (square || entrySide === 'ahead')) {
      stretch.nodes.push(to);
      stretch.length += getDistance(from, to);
    } else {
      stretches.push({ nodes: [from, to], length: getDistance(from, to), entrySide, square });
    }
  }
  return stretches;
}

function findLandmark({ locations }: StepContext, { nodes }: Stretch): MapLocation | undefined {
  const passedNodeIds = nodes.slice(1, -1).flatMap((node) => node.edges);
  return locations.find(({ type, nodeId }) => type === 'station' && passedNodeIds.includes(nodeId));
}

function describeStretch(context: StepContext, stretch: Stretch, isAfterDoorway: boolean): Instruction {
  const [first, second] = stretch.nodes;
  if (stretch.square && first && second) {
    return { type: 'circle', side: getTurnSide(first, second, stretch.square.pin), square: stretch.square };
  }
  return {
    type: isAfterDoorway ? 'leave' : 'turn',
    side: stretch.entrySide,
    meters: Math.max(1, Math.round(stretch.length * context.metersPerUnit)),
    landmark: findLandmark(context, stretch),
  };
}

function createLegSteps(
  context: StepContext,
  { floor, nodes, floorLinkType }: RouteLeg,
  nextLeg?: RouteLeg,
): RouteStep[] {
  const stretches = splitIntoStretches(context, nodes);
  const isDoorway = (stretch?: Stretch): boolean =>
    stretches.length > 1 &&
    !!stretch &&
    !stretch.square &&
    stretch.length * context.metersPerUnit <= MAX_DOORWAY_METERS;
  const startDoorway = isDoorway(stretches[0]) ? stretches.shift() : undefined;
  const endDoorway = isDoorway(stretches.at(-1)) ? stretches.pop() : undefined;

  const side = endDoorway?.entrySide ?? 'ahead';
  const lastInstruction: Instruction =
    floorLinkType && nextLeg
      ? { type: 'changeFloor', side, floorLinkType, toFloor: nextLeg.floor }
      : { type: 'arrive', side };

  return [
    ...stretches.map((stretch, index) => ({
      ...describeStretch(context, stretch, index === 0 && startDoorway !== undefined),
      floor,
      points: stretch.nodes,
    })),
    { ...lastInstruction, floor, points: nodes.slice(-2) },
  ];
}

export function createRouteSteps(context: StepContext, route: Route): RouteStep[] {
  // One ride past several floors is one step, so the floors in between have no leg.
  const legs = route.legs.filter(
    (leg, index) => leg.nodes.length > 1 || leg.floorLinkType !== route.legs[index - 1]?.floorLinkType,
  );
  return legs.flatMap((leg, index) => createLegSteps(context, leg, legs[index + 1]));
}
