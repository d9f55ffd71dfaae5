import { parseCommandLine } from '../../dev/stand-in-server/command-line';

it('maps flags to a behaviour', () => {
  const { behavior } = parseCommandLine(
    '--rx-dbm=-90 --path-class terrain --delay-ms 500 --status 503 --message Busy'.split(
      ' '
    )
  );

  expect(behavior).toEqual({
    rxDbm: -90,
    pathClass: 'terrain',
    delayMs: 500,
    error: { status: 503, message: 'Busy' },
  });
});

it('names the flag that has an invalid value', () => {
  expect(() => parseCommandLine(['--path-class', 'clear'])).toThrow(
    'path-class'
  );
});
