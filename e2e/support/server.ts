import {execFile, spawn} from 'node:child_process';
import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import {promisify} from 'node:util';
import {
  LISTENING_PATTERN,
  SERVER_BINARY,
  VITE_CONFIG,
} from '../../dev/goServer';

/** Each test's server clock starts here, on a Friday, and runs on. */
export const START_TIME = '2027-01-08T07:11:00Z';
export const TIME_ZONE = 'Europe/London';

export const createDataSetName = () =>
  `sweatproof_e2e_${randomBytes(6).toString('hex')}`;

/** A database with the images and the Redis namespace of the same name. */
export class DataSet {
  readonly env: NodeJS.ProcessEnv;

  constructor(
    variables: NodeJS.ProcessEnv,
    readonly name = createDataSetName(),
  ) {
    const databaseUrl = new URL(
      process.env.DATABASE_URL ?? 'postgres://localhost:5432',
    );
    databaseUrl.pathname = this.name;
    databaseUrl.searchParams.set('synchronous_commit', 'off');
    this.env = {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      REDIS_NAMESPACE: this.name,
      DEV_HOST: 'localhost',
      PORT: '0',
      ISSUER_PORT: '0',
      DEV_START_TIME: START_TIME,
      DEV_TIME_ZONE: TIME_ZONE,
      ...variables,
    };
  }

  async runCommand(command: 'prepare' | 'drop') {
    await promisify(execFile)(SERVER_BINARY, [command], {env: this.env});
  }
}

/** Starts the Go server on free ports and resolves once it is ready. */
export const startServer = async (dataSet: DataSet) => {
  const child = spawn(SERVER_BINARY, ['serve'], {env: dataSet.env});
  const closed = once(child, 'close');
  let log = '';
  const url = await new Promise<string>((resolve, reject) => {
    const appendLog = (output: Buffer) => {
      log += output;
      const address = LISTENING_PATTERN.exec(log)?.[1];
      if (address) {
        resolve(address);
      }
    };
    child.stdout.on('data', appendLog);
    child.stderr.on('data', appendLog);
    closed.then(() => reject(new Error(`The server exited:\n${log}`)), reject);
  });
  const stop = async () => {
    // The data is dropped next, so there is nothing to shut down gracefully.
    child.kill('SIGKILL');
    await closed;
  };
  return {url, getLog: () => log, stop};
};

/** Serves the built preview on a free port, with its API at `serverUrl`. */
export const startPreview = async (serverUrl: string) => {
  const {preview} = await import('vite');
  const server = await preview({
    configFile: VITE_CONFIG,
    logLevel: 'silent',
    preview: {
      host: '127.0.0.1',
      port: 0,
      proxy: {'/api/': {target: serverUrl}},
    },
  });
  return {url: server.resolvedUrls!.local[0]!, stop: () => server.close()};
};
