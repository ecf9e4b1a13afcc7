import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { layOutMap, mockVenue, storePosition } from '@/tests/support/mapScreens';
import { getCurrentRoute, renderScreen, setIsAppActive } from '@/tests/support/renderApp';
import { venueMap } from '@/tests/support/sampleVenue';

const SUMMARY = 'From Simit Bakery · about 2 min';

async function renderDirections(nodeId, { mapOverrides, ...options } = {}) {
  mockVenue(mapOverrides);
  const { services } = await renderScreen('Directions', { nodeId }, options);
  await layOutMap();
  return services;
}

async function openScanner(options) {
  const { qrScanner } = await renderDirections('door-vet-clinic', options);
  fireEvent.press(screen.getByRole('button', { name: 'Scan the nearest sign' }));
  return qrScanner;
}

async function openCamera() {
  const qrScanner = await openScanner();
  await waitFor(() => expect(qrScanner.isScanning()).toBe(true));
  return qrScanner;
}

describe('directions', () => {
  it('asks for a scan when the position is unknown', async () => {
    await renderDirections('door-vet-clinic');

    expect(screen.getByText('Where are you now?')).toBeOnTheScreen();
  });

  it('routes from a recent position', async () => {
    await storePosition('door-simit-bakery', 9);
    await renderDirections('door-vet-clinic');

    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
    expect(screen.getByText('Vet Clinic is on your left')).toBeOnTheScreen();
  });

  it('routes from a position older than ten minutes once it is confirmed', async () => {
    await storePosition('door-simit-bakery', 11);
    await renderDirections('door-vet-clinic');
    expect(screen.queryByText(SUMMARY)).toBeNull();

    fireEvent.press(screen.getByRole('button', { name: 'Yes, start from here' }));

    expect(screen.getByText(SUMMARY)).toBeOnTheScreen();
  });

  it('forgets a position that is no longer on the map', async () => {
    await storePosition('door-demolished');
    await renderDirections('door-vet-clinic');

    expect(screen.getByText('Where are you now?')).toBeOnTheScreen();
  });

  it('keeps the step-free switch mounted when it changes the route', async () => {
    await storePosition('door-ferry-pier');
    await renderDirections('door-vet-clinic');
    const stepFreeSwitch = screen.getByRole('switch', { name: 'Step-free route' });

    fireEvent.press(stepFreeSwitch);

    expect(screen.getByText('Take the lift to floor 1')).toBeOnTheScreen();
    expect(stepFreeSwitch).toBeOnTheScreen();
  });

  it('says so when the position is the destination', async () => {
    await storePosition('door-vet-clinic');
    await renderDirections('door-vet-clinic');

    expect(screen.getByText('You are already here. Have fun!')).toBeOnTheScreen();
  });

  it('says so when no step-free route exists', async () => {
    await storePosition('door-theatre');
    const floorLinks = venueMap.floorLinks.map((link) => ({ ...link, type: 'stairs' }));
    await renderDirections('door-cafe-1', { mapOverrides: { floorLinks } });

    fireEvent.press(screen.getByRole('switch'));

    expect(screen.getByText(/There is no step-free way/)).toBeOnTheScreen();
  });

  it('draws no route on floor plans of another version', async () => {
    await storePosition('door-simit-bakery');
    mockVenue({ version: 2 });
    await renderScreen('Directions', { nodeId: 'door-vet-clinic' });

    expect(await screen.findByText('The city has changed')).toBeOnTheScreen();
    expect(screen.queryByTestId('map-viewport')).toBeNull();
  });
});

describe('sign scanner', () => {
  it('takes the first of several signs that the camera reports', async () => {
    const qrScanner = await openCamera();

    await act(async () => {
      qrScanner.scan('minikent:sign:1:door-simit-bakery');
      qrScanner.scan('minikent:sign:1:door-pizzeria');
    });

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  it.each([
    ['https://example.com', /not a Minikent sign/],
    ['minikent:sign:2:door-hospital', /needs a newer version/],
    ['minikent:sign:1:door-demolished', /not on the map/],
  ])('explains why it ignores %s', async (payload, expectedMessage) => {
    const qrScanner = await openCamera();

    await act(async () => qrScanner.scan(payload));

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe('SignScanner');
  });

  it('releases the camera in the background', async () => {
    const qrScanner = await openCamera();

    await setIsAppActive(false);

    expect(qrScanner.isScanning()).toBe(false);
  });

  it('says when the camera fails to start', async () => {
    const qrScanner = await openCamera();

    await act(async () => qrScanner.failCamera());

    expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
  });

  it('takes a position from the list when the camera is denied', async () => {
    await openScanner({ cameraPermission: 'denied' });
    await screen.findByText('Camera access is off');

    fireEvent.press(screen.getByRole('button', { name: 'Pick from the list' }));
    fireEvent.press(screen.getByRole('button', { name: /Simit Bakery/ }));

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  it('starts scanning on return from the settings', async () => {
    const qrScanner = await openScanner({ cameraPermission: 'denied' });

    fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));
    await setIsAppActive(false);
    await setIsAppActive(true);

    await waitFor(() => expect(qrScanner.isScanning()).toBe(true));
  });
});
