import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_BINARY = path.join(PROJECT_DIRECTORY, 'build/dev-server');
export const VITE_CONFIG = path.join(
  PROJECT_DIRECTORY,
  'dev/preview/vite.config.mts',
);

/** Matches the line that the server prints once its data is ready. */
export const LISTENING_PATTERN = /^Listening on (\S+)$/m;

/** `go run` does not forward signals, so callers run the binary themselves. */
export const buildServer = async () => {
  const compiler = spawn(
    'go',
    ['build', '-buildvcs=false', '-o', SERVER_BINARY, './dev'],
    {
      cwd: path.join(PROJECT_DIRECTORY, 'server'),
      stdio: 'inherit',
    },
  );
  const [exitCode] = await once(compiler, 'exit');
  if (exitCode !== 0) {
    throw new Error(`go build ./dev exited with code ${exitCode}`);
  }
};
