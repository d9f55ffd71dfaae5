import { normalizeServerUrl } from '@/features/app-settings/domain/server-url';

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
