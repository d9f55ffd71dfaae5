import { createFileName } from '@/features/sharing/domain/file-name';
import { buildKml } from '@/features/sharing/domain/kml';

const NAMES = [
  'Mestas [2]',
  '<b>&"]]>',
  'Cafe\u0301 東京 📡',
  'lone \ud83d\u0000',
  'Ж'.repeat(100),
];
const START = { lat: -17.1234567, lon: 179.5 };
const END = { lat: 0.0000001, lon: -179.5 };

export function runCases() {
  return NAMES.map((name) => ({
    fileName: createFileName(name, 'kml'),
    kml: buildKml({
      name,
      pins: [{ name, position: START, color: '#1565F0' }],
      link: { name, start: START, end: END, color: '#14803C' },
      outlines: [],
      heatBands: [],
      heatFolderName: name,
    }),
  }));
}
