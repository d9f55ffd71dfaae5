import { buildLinkText } from '@/features/sharing/presentation/link-text';

import { createProfile } from '../../support/link-fixtures';
import { FOOT_M } from '../../support/project-fixtures';
import { createReport } from './export-fixtures';

function listLines(changes) {
  return buildLinkText(createReport(changes)).split('\n');
}

describe('buildLinkText', () => {
  it.each([
    'LINK CLOSES',
    'Clear line of sight',
    'Margin: +30.0 dB',
    'Distance: 6.2 mi',
    'Frequency: 450 MHz',
    'Model: ITU-R P.1812',
    'Position: 37.5, -105.2',
    'Position: 37.6, -105.2',
    'Bearing: 180.0° true',
    'Free-space loss: -120.0 dB',
    'Received power: -80.0 dBm',
  ])('has the line "%s"', (line) => {
    expect(listLines()).toContain(line);
  });

  it('uses the default length units', () => {
    expect(listLines({ settings: { lengthSystem: 'metric' } })).toContain(
      'Distance: 10.0 km'
    );
  });

  it('says where the path is blocked', () => {
    const profile = createProfile({ elevationsM: [0, 100, 0] });

    expect(
      listLines({ response: { pathClass: 'terrain', profile } })
    ).toContain('Diffracted over terrain, blocked at 3.1 mi');
  });

  it('lists only the options of the model', () => {
    const lines = listLines({ propagation: { model: 'hata' } });

    expect(lines).toContain('Area type: Suburban');
    expect(lines.join()).not.toMatch(/Polarization|Rain/);
  });

  it('includes the server’s warnings', () => {
    expect(
      listLines({ response: { warnings: ['The mast is too low.'] } })
    ).toContain('The mast is too low.');
  });

  it('names each end', () => {
    expect(listLines({ transmitterName: 'Summit' })).toEqual(
      expect.arrayContaining(['Transmitter: Summit', 'Receiver'])
    );
  });

  it('gives each end’s gain its own budget row', () => {
    const lines = listLines({
      transmitter: { gainDbi: 9 },
      receiver: { gainDbi: -2 },
    });

    expect(lines).toEqual(
      expect.arrayContaining([
        'Transmitter antenna gain: +9.0 dB',
        'Receiver antenna gain: -2.0 dB',
      ])
    );
  });

  it('gives a height above sea level as it was entered', () => {
    const transmitter = { heightM: 3314 * FOOT_M, heightRef: 'AMSL' };

    expect(listLines({ transmitter })).toContain('Height: 3,314 ft ASL');
  });

  it('gives the chance', () => {
    expect(listLines({ response: { successProbability: 0.71 } })).toContain(
      'Chance it works: about 70 %'
    );
  });

  it('gives talk-back with its verdict', () => {
    expect(
      listLines({ receiver: { powerDbm: 20 }, talkBack: { rxDbm: -114 } })
    ).toContain('Talk-back fails: -4.0 dB');
  });

  it('says when talk-back has no budget', () => {
    expect(listLines({ receiver: { powerDbm: 20 } })).toContain(
      'Talk-back: No budget'
    );
  });

  it('subtracts an easterly declination from the bearing, past north', () => {
    const [, bearing, declination] = listLines()
      .join()
      .match(/Bearing: 0\.0° true,By compass: (\S+)° magnetic \((\S+)° E\)/);

    expect(Number(bearing)).toBeCloseTo(360 - Number(declination), 0);
  });

  it('gives no magnetic bearing once the model has expired', () => {
    expect(listLines({ time: new Date('2030-01-02') })).toContain(
      'By compass: Not available'
    );
  });

  it('ends with the estimates note', () => {
    expect(listLines().at(-1)).toMatch(/planning estimates/);
  });

  it.each(['<b>A & B</b>', '../x', '{name} $& %s'])(
    'keeps the site name %s as text',
    (name) => {
      expect(listLines({ transmitterName: name })[0]).toBe(
        `Ridgelink link report: ${name} to Receiver`
      );
    }
  );
});
