import { parseCommandLine, USAGE } from './command-line';
import { startStandInServer } from './stand-in-server';

async function main(): Promise<void> {
  if (process.argv.includes('--help')) return console.log(USAGE);
  const options = parseCommandLine(process.argv.slice(2));
  const { url } = await startStandInServer(options);
  console.log(`Stand-in server listening on ${url}`);
}

main().catch((error: Error) => {
  console.error(`${error.message}\n\n${USAGE}`);
  process.exitCode = 1;
});
