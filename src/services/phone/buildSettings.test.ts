import {parseReleaseApiUrl} from './buildSettings';

it('removes the trailing slash of an https URL', () => {
  expect(parseReleaseApiUrl('https://api.example.com/v1/')).toBe(
    'https://api.example.com/v1',
  );
});

it.each([
  undefined,
  '',
  'http://api.example.com',
  'api.example.com',
  'https://',
])('refuses the API URL %p', apiUrl => {
  expect(() => parseReleaseApiUrl(apiUrl)).toThrow(
    'TALLYJAR_API_URL must be an https URL',
  );
});
