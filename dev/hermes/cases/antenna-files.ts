import { parsePatternFile } from '@/features/parameters/domain/pattern-file';

const TEXTS = [
  'GAIN 15,0 dBd\r\nHORIZONTAL 4\r\n0 0\r\n90 9\r\n180 27,5\r\n270 18\r\nVERTICAL 2\r\n0 0\r\n180 -25',
  Array.from({ length: 541 }, (_, index) => -(index % 97) / 4).join('\n'),
  'HORIZONTAL 2\n0 0\n180 x',
  'Notes',
];

export function runCases() {
  return TEXTS.map((text) =>
    parsePatternFile(text).match<unknown>(
      (file) => file,
      (message) => message
    )
  );
}
