import * as fc from 'fast-check';

import { createFileName } from '@/features/sharing/domain/file-name';

test.each([
  ['La Veta Pass', 'La Veta Pass.kml'],
  ['Tromsø 富士山 📡', 'Tromsø 富士山 📡.kml'],
  ['37.5842, -105.2217', '37.5842, -105.2217.kml'],
  ['<b>A & B</b>', 'b A & B b.kml'],
  ['../x', 'x.kml'],
  ['C:\\sites\\..\\x', 'C sites . x.kml'],
  ['.hidden', 'hidden.kml'],
  ['Site. ', 'Site.kml'],
  ['A\u0000B\nC', 'A B C.kml'],
  ['a\u202elmk', 'almk.kml'],
  ['#1 at 50%', '1 at 50.kml'],
  ['CON', 'CON_.kml'],
  ['lpt1.old', 'lpt1_.old.kml'],
  ['Conejos', 'Conejos.kml'],
  ['', 'Ridgelink.kml'],
  ['../..', 'Ridgelink.kml'],
])('%j becomes %j', (name, expected) => {
  expect(createFileName(name, 'kml')).toBe(expected);
});

test('a long name is cut between characters', () => {
  expect(createFileName('📡'.repeat(500), 'kml')).toMatch(/^(📡)+\.kml$/u);
});

test('any name fits in 255 bytes', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
      (name) => Buffer.byteLength(createFileName(name, 'kml')) <= 255
    ),
    { seed: 1 }
  );
});

test('no name gives a path or a hidden file', () => {
  const unit = fc.constantFrom(...'./\\: a\u0000\u202e');
  fc.assert(
    fc.property(fc.string({ unit }), (name) => {
      expect(createFileName(name, 'kml')).toMatch(/^[^./\\:][^/\\:]*\.kml$/);
    }),
    { seed: 1, numRuns: 500 }
  );
});
