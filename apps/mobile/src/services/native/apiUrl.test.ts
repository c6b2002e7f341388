import { parseApiUrl } from './apiUrl';

it.each([
  ['https://api.example.com', 'https://api.example.com'],
  [' https://api.example.com/ ', 'https://api.example.com'],
  ['https://example.com:8443/api/', 'https://example.com:8443/api'],
])('reads %j as %s', (setting, expected) => {
  expect(parseApiUrl(setting, true)).toBe(expected);
});

it.each([undefined, '', 'api.example.com', 'https://', 'ftp://example.com'])(
  'rejects %j and names the setting',
  setting => {
    expect(() => parseApiUrl(setting, false)).toThrow('API_URL');
  },
);

it('accepts http in a debug build', () => {
  expect(parseApiUrl('http://localhost:8000', false)).toBe(
    'http://localhost:8000',
  );
});

it('rejects http in a release build', () => {
  expect(() => parseApiUrl('http://localhost:8000', true)).toThrow(
    'must use https',
  );
});
