export * from './apiServer';
export * from './factories';
export * from './launchApp';
