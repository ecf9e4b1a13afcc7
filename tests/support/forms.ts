import { act, fireEvent, screen } from '@testing-library/react-native';

import { apiMock } from './apiMock';

export function typeText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

export function listRequestBodies(method: 'post' | 'put' | 'patch' | 'delete', url: string) {
  return apiMock.history[method].filter((request) => request.url === url).map((request) => JSON.parse(request.data));
}
