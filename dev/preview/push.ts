import type {PushService} from '../../src/platform';
import {createFakePush} from '../fakes/push';

export const createPreviewPush = (): PushService => createFakePush();
