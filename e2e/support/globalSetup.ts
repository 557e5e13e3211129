import {buildServer, VITE_CONFIG} from '../../dev/goServer';

export default async function buildServerAndPreview() {
  const {build} = await import('vite');
  await Promise.all([
    buildServer(),
    build({configFile: VITE_CONFIG, logLevel: 'error'}),
  ]);
}
