import {buildServer, VITE_CONFIG} from '../../dev/goServer';
import {dropSeedTemplate} from './seedTemplate';

const buildPreview = async () => {
  const {build} = await import('vite');
  await build({configFile: VITE_CONFIG, logLevel: 'error'});
};

/** Resolves to the run's teardown. */
export default async function prepareRun() {
  if (!process.env.E2E_SKIP_BUILD) {
    await Promise.all([buildServer(), buildPreview()]);
  }
  return dropSeedTemplate;
}
