import { fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from '@/tests/support/apiMock';
import { layOutMap, mockVenue, storePosition } from '@/tests/support/mapScreens';
import { getCurrentRoute, renderScreen } from '@/tests/support/renderApp';

async function renderMap(params) {
  mockVenue();
  await renderScreen('Map', params);
  await layOutMap();
}

function pressButton(name) {
  fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
}

it('starts with no position', async () => {
  await renderMap();

  expect(screen.getByText('Choose a place')).toBeOnTheScreen();
});

it('shows the pins of the chosen floor only', async () => {
  await renderMap();

  fireEvent.press(screen.getByRole('tab', { name: 'Floor 2' }));

  expect(screen.getByRole('button', { name: 'Space Centre' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Fire Station' })).toBeNull();
});

it('opens on the floor of the activity that it is asked to show', async () => {
  await renderMap({ activityId: 'space-centre' });

  expect(await screen.findByText('Science and Finance · Floor 2')).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name: 'Floor 2' })).toBeSelected();
});

it('opens directions to a pressed pin', async () => {
  await renderMap();

  pressButton('Hospital');
  pressButton('Directions');

  await screen.findByText('Where are you now?');
  expect(getCurrentRoute().params).toEqual({ activityId: 'hospital', nodeId: 'door-hospital' });
});

it('moves to the floor of a position picked from the list', async () => {
  await renderMap();
  fireEvent.press(screen.getByRole('tab', { name: 'Floor 1' }));

  pressButton(/Choose a place/);
  pressButton(/Theatre/);

  expect(screen.getByRole('tab', { name: 'Floor 2' })).toBeSelected();
});

it('selects the toilets nearest to the position', async () => {
  await storePosition('door-theatre');
  await renderMap();
  fireEvent.press(screen.getByRole('tab', { name: 'Floor 1' }));

  pressButton('Search places');
  fireEvent.press(screen.getAllByLabelText('Toilets').at(-1));

  expect(getCurrentRoute().params.nodeId).toBe('door-toilets-2');
});

it('says when a search finds nothing', async () => {
  await renderMap();

  pressButton('Search places');
  fireEvent.changeText(screen.getByPlaceholderText('Search places'), 'volcano');

  expect(screen.getByText('No place by that name')).toBeOnTheScreen();
});

it('lists the stations and asks for an update when the map has another version', async () => {
  mockVenue({ version: 2 });
  await renderScreen('Map');

  expect(await screen.findByText('The city has changed')).toBeOnTheScreen();
  expect(screen.getByText('Fire Station')).toBeOnTheScreen();
});

it('offers a retry when the map cannot be loaded', async () => {
  apiMock.onGet('/map').reply(500);
  await renderScreen('Map');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
