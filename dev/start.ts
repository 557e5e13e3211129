import {concurrently} from 'concurrently';
import {
  buildServer,
  LISTENING_PATTERN,
  PROJECT_DIRECTORY,
  SERVER_BINARY,
  VITE_CONFIG,
} from './goServer';

const env = {
  DEV_HOST: 'localhost',
  PORT: '8080',
  ISSUER_PORT: '9400',
  PREVIEW_PORT: '5173',
  METRO_PORT: '8081',
  DEV_TIME_ZONE: Intl.DateTimeFormat().resolvedOptions().timeZone,
  ...process.env,
};
const startsMetro = env.METRO_PORT !== 'off';

const printAddresses = () =>
  console.log(`
Sweatproof is running. Open the preview and sign in as Maya Okafor.

  Preview      http://localhost:${env.PREVIEW_PORT}
  API          http://${env.DEV_HOST}:${env.PORT}
  Console      http://${env.DEV_HOST}:${env.PORT}/console
  OIDC issuer  http://${env.DEV_HOST}:${env.ISSUER_PORT}
  Metro        ${startsMetro ? `http://localhost:${env.METRO_PORT}` : 'off'}

Ctrl-C stops everything.
`);

const startProcesses = async () => {
  console.log('Building the server. The first build takes a few minutes.');
  await buildServer();
  const definitions = [
    {name: 'server', command: `"${SERVER_BINARY}"`},
    {
      name: 'preview',
      command: `vite --config "${VITE_CONFIG}" --logLevel warn`,
    },
  ];
  if (startsMetro) {
    definitions.push({
      name: 'metro',
      command: `react-native start --no-interactive --port ${env.METRO_PORT}`,
    });
  }
  const {commands, result} = concurrently(
    definitions.map(definition => ({...definition, env})),
    {cwd: PROJECT_DIRECTORY, killOthersOn: ['success', 'failure']},
  );
  commands[0]?.stdout.subscribe(output => {
    if (LISTENING_PATTERN.test(output.toString())) {
      printAddresses();
    }
  });
  await result;
};

startProcesses().catch((failure: unknown) => {
  // Any other failure is a list of exits, which concurrently has printed.
  if (failure instanceof Error) {
    console.error(failure.message);
  }
  process.exitCode = 1;
});
