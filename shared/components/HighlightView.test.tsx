import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { renderComponent, renderScreen } from '@/tests/support/renderApp';

import { MonthCalendar } from './MonthCalendar';
import { SegmentedControl } from './SegmentedControl';
import { Stepper } from './Stepper';

/** The conditions of React Native's `ViewShadowNode::initialize` that these components can meet. */
function isFlattenedRoundedView({ type, props }) {
  const { borderRadius, backgroundColor, borderWidth } = StyleSheet.flatten(props.style) ?? {};
  const isNativeView =
    backgroundColor || borderWidth || props.accessible || props.accessibilityElementsHidden || props['aria-hidden'];
  return type === 'View' && borderRadius > 0 && !isNativeView && props.collapsable !== false;
}

function listFlattenedStyles() {
  return screen.UNSAFE_root.findAll(isFlattenedRoundedView).map((view) => view.props.style);
}

const OPTIONS = [
  { value: 'jobs', label: 'Jobs' },
  { value: 'events', label: 'Events' },
];

it.each([
  ['SegmentedControl', <SegmentedControl key="control" options={OPTIONS} value="jobs" onChange={jest.fn()} />],
  ['Stepper', <Stepper key="stepper" labels={['Account', 'Code']} currentIndex={0} />],
  [
    'MonthCalendar',
    <MonthCalendar
      key="calendar"
      today="2027-06-16"
      minDate="2027-06-16"
      maxDate="2027-07-31"
      onSelectDate={jest.fn()}
    />,
  ],
])('keeps a native view for each unselected highlight of %s', async (_name, element) => {
  await renderComponent(element);

  expect(listFlattenedStyles()).toEqual([]);
});

it('keeps a native view for the highlight of each inactive tab', async () => {
  await renderScreen('Profile');

  expect(listFlattenedStyles()).toEqual([]);
});
