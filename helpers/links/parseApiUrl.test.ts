import { parseApiUrl } from './parseApiUrl';

it('removes surrounding spaces and a trailing slash', () => {
  expect(parseApiUrl(' https://api.minikent.test/v1/ ')).toBe('https://api.minikent.test/v1');
});

it.each([undefined, '', 'https://', 'http://api.minikent.test', 'api.minikent.test'])('refuses %p', (value) => {
  expect(() => parseApiUrl(value)).toThrow('EXPO_PUBLIC_API_URL must be an https:// URL');
});
