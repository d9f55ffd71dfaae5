import {
  completeServerUrl,
  normalizeServerUrl,
} from '@/features/app-settings/domain/server-url';

describe('normalizeServerUrl', () => {
  it.each([
    ['http://192.168.1.20:8080', 'http://192.168.1.20:8080'],
    [' https://radio.example.org/\n', 'https://radio.example.org'],
    ['HTTPS://radio.example.org', 'https://radio.example.org'],
    ['https://Radio.Example.org', 'https://radio.example.org'],
    ['https://radio.example.org/api/v1/', 'https://radio.example.org/api/v1'],
  ])('accepts %j', (text, expected) => {
    expect(normalizeServerUrl(text).value).toBe(expected);
  });

  it.each([
    ['', 'serverUrlScheme'],
    ['radio.example.org', 'serverUrlScheme'],
    ['myhost:8080', 'serverUrlScheme'],
    ['ftp://radio.example.org', 'serverUrlScheme'],
    ['https://', 'serverUrlInvalid'],
    ['https://radio example.org', 'serverUrlInvalid'],
    ['https://radio.example.org:99999', 'serverUrlInvalid'],
    ['https://radio.example.org/?key=1', 'serverUrlExtraParts'],
    ['https://user@radio.example.org', 'serverUrlExtraParts'],
  ])('rejects %j with %s', (text, key) => {
    expect(normalizeServerUrl(text).error).toEqual({ key });
  });
});

it.each([
  ['192.168.1.5:8787', 'http://192.168.1.5:8787'],
  [' 192.168.1.5/ ', 'http://192.168.1.5'],
  ['[fd00::5]:8787', 'http://[fd00::5]:8787'],
  ['Shack.Local', 'http://shack.local'],
  ['myhost:8080/api', 'http://myhost:8080/api'],
  ['radio.example.org', 'https://radio.example.org'],
  ['radio.example.org:8443', 'https://radio.example.org:8443'],
  ['', null],
  ['my server', null],
  ['ftp://radio.example.org', null],
  ['http//radio.example.org', null],
  ['https://', null],
])('completeServerUrl turns %j into %j', (text, expected) => {
  expect(completeServerUrl(text)).toBe(expected);
});
