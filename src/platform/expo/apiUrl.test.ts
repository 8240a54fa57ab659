import { resolveApiUrl } from './apiUrl';

it('prefers the configured URL to the Metro host', () => {
  expect(resolveApiUrl('https://api.example.com', '192.168.1.20:8081')).toBe('https://api.example.com');
});

it('removes a trailing slash', () => {
  expect(resolveApiUrl('https://api.example.com/', undefined)).toBe('https://api.example.com');
});

it.each([
  ['192.168.1.20:8081', 'http://192.168.1.20:8000'],
  ['[::1]:8081', 'http://[::1]:8000'],
])('defaults to port 8000 of the Metro host %s', (metroHostUri, expectedUrl) => {
  expect(resolveApiUrl(undefined, metroHostUri)).toBe(expectedUrl);
});

it('names the missing variable when there is no Metro host', () => {
  expect(() => resolveApiUrl('', undefined)).toThrow('EXPO_PUBLIC_API_URL');
});
