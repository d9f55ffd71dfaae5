import { formatNumber } from '@/core/units/format-number';
import {
  createNumberFormat,
  setNumberFormat,
} from '@/core/units/number-format';
import { parseQuantity } from '@/core/units/parse-quantity';
import { UNITS } from '@/core/units/unit-tables';
import { parseCoordinates } from '@/features/places/domain/parse-coordinates';
import { createSearchKey } from '@/features/places/domain/search-key';

const POSITIONS = [
  '37.5842, −105.2217',
  '37,5842; -105,2217',
  '37°35′03″N 105°13′18″W',
  '37d35m03sN 105d13m18sW',
  '373503N 1051318W',
  '13S 480427 4159770',
  '13SDB8042759770',
  'DM77jo',
  'geo:37.5842,-105.2217?z=15',
  'https://www.google.com/maps/@37.5842,-105.2217,15z',
  'https://maps.apple.com/?ll=37.5842%2C-105.2217&q=Caf%C3%A9',
  'https://www.openstreetmap.org/#map=15/37.5842/-105.2217',
  '375.2, 10',
];
const PLACE_NAMES = [
  'São Paulo',
  'MÜNCHEN',
  'İstanbul',
  'Łódź',
  'Москва',
  '東京',
  'ｔｏｋｙｏ',
];
const QUANTITIES = [
  '1,500',
  '27,185',
  '1.500,5',
  '1\u202f500',
  '−119',
  '0.25 µV',
  '-12 dBuV',
  '5 6',
  '１２',
  '1e3',
  '',
];

export function runCases() {
  return {
    positions: POSITIONS.map((text) => [text, parseCoordinates(text)]),
    searchKeys: PLACE_NAMES.map((text) => createSearchKey(text)),
    numbers: [createNumberFormat('.', ','), createNumberFormat(',', '.')].map(
      (format) => {
        setNumberFormat(format);
        return [
          ...QUANTITIES.map((text) => [
            text,
            parseQuantity(
              text,
              UNITS.sensitivity.dBm,
              Object.values(UNITS.sensitivity)
            ),
          ]),
          ...[-0.04, 1.005, 2.5, 1234567.891].map((value) =>
            formatNumber(value, 2)
          ),
        ];
      }
    ),
  };
}
