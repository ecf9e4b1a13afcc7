import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deviceFileSharing } from './fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function shareExport(value) {
  await deviceFileSharing.shareJson('minikent.json', value);
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares a JSON file with the latest value', async () => {
  await shareExport({ name: 'Kerem' });

  const file = await shareExport({ name: 'Çağla' });

  expect(JSON.parse(await file.text())).toEqual({ name: 'Çağla' });
});

it('deletes the shared file on clear', async () => {
  const file = await shareExport({ name: 'Çağla' });

  await deviceFileSharing.clear();

  expect(file.exists).toBe(false);
});
