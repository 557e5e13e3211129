export {expect} from '@playwright/test';
export type {ServerClient, UserClient} from './apiClient';
export {test} from './fixtures';
export * from './notifications';
export * from './phone';
export {START_TIME, TIME_ZONE} from './server';
