import { AccessibilityInfo } from 'react-native';

import { renderComponent } from '@/tests/support/renderApp';
import { renderCoveredScreen } from '@/tests/support/renderCoveredScreen';

import { useAnnouncement } from './useAnnouncement';

const announce = AccessibilityInfo.announceForAccessibilityWithOptions;

function OfflineNotice() {
  useAnnouncement('You are offline');
  return null;
}

beforeEach(() => announce.mockClear());

it('queues the message behind current speech', async () => {
  await renderComponent(<OfflineNotice />);

  expect(announce.mock.calls).toEqual([['You are offline', { queue: true }]]);
});

it('announces nothing for a covered screen', async () => {
  await renderCoveredScreen(<OfflineNotice />);

  expect(announce).not.toHaveBeenCalled();
});
