import { parseReleaseApiUrl } from './release-api-url.ts';

test('removes a trailing slash', () => {
  expect(parseReleaseApiUrl('https://care.example.com/')).toBe('https://care.example.com');
});

test.each(['http://care.example.com', undefined])('refuses %s', (apiUrl) => {
  expect(() => parseReleaseApiUrl(apiUrl)).toThrow('must start with https://');
});
