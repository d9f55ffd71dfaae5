import { strToU8 } from 'fflate';

import { readContent } from '@/features/import/data/read-content';

import {
  createSiteTable,
  createTrackFile,
  TRACK_FORMATS,
} from '../../bench/import-samples';

const TEXTS = [
  '\uFEFFKnoten\r\n\r\nName;Breite;Länge;Antennenhöhe (m)\r\n"Can\u0303on; 📡";37,5842;−105,2217;12,5\r\nBarn;375,2;1;\r\n',
  `Mestas 37°35'03"N 105°13'18"W, 30 ft\nBarn; 13S DB 80425 59705\nhttps://maps.app.goo.gl/AbC12`,
  '<gpx><wpt lat="37.5" lon="-105.2"><name>&lt;b&gt;&#x1F4E1;</name></wpt></gpx>',
  '<kml><Placemark><name><![CDATA[東京]]></name><Point><altitudeMode>relativeToGround</altitudeMode><coordinates>139.7, 35.7, 9</coordinates></Point></Placemark></kml>',
  '{"type":"Feature","properties":{"name":"A","height":30},"geometry":{"type":"Point","coordinates":[1,2]}}',
  'name,lat,lon\n"Barn,1.5,2.5',
  '<gpx><wpt lat="1" lon="2">',
];

export function runCases() {
  const files = [
    ...TEXTS.map((text) => strToU8(text)),
    Uint8Array.of(0xff, 0xfe, 0x41, 0),
    createSiteTable(1500),
    ...TRACK_FORMATS.map((format) => createTrackFile(format, 3000)),
  ];
  return Promise.all(files.map((file) => readContent(file)));
}
