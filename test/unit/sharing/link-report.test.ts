import { buildLinkReport } from '@/features/sharing/presentation/link-report';

import { createLink, createProfile } from '../../support/link-fixtures';

function listLines(link, siteName, system = 'imperial') {
  return buildLinkReport(link, siteName, system).split('\n');
}

describe('buildLinkReport', () => {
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
    expect(listLines(createLink())).toContain(line);
  });

  it('uses the default length units', () => {
    expect(listLines(createLink(), undefined, 'metric')).toContain(
      'Distance: 10.0 km'
    );
  });

  it('says where the path is blocked', () => {
    const profile = createProfile({ elevationsM: [0, 100, 0] });

    expect(listLines(createLink({ pathClass: 'terrain', profile }))).toContain(
      'Diffracted over terrain, blocked at 3.1 mi'
    );
  });

  it('lists only the options of the model', () => {
    const lines = listLines(
      createLink({ parameters: { propagation: { model: 'hata' } } })
    );

    expect(lines).toContain('Area type: Suburban');
    expect(lines.join()).not.toMatch(/Polarization|Rain/);
  });

  it('includes the server’s warnings', () => {
    expect(
      listLines(createLink({ warnings: ['The mast is too low.'] }))
    ).toContain('The mast is too low.');
  });

  it('ends with the estimates note', () => {
    expect(listLines(createLink()).at(-1)).toMatch(/planning estimates/);
  });

  it.each(['<b>A & B</b>', '../x', '{name} $& %s'])(
    'keeps the site name %s as text',
    (name) => {
      expect(listLines(createLink(), name)[0]).toBe(
        `Ridgelink link report: ${name}`
      );
    }
  );
});
