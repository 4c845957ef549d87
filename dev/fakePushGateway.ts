import type { PushData } from '@/api/schema';
import { createId } from '@/platform/createId';
import type { PushGateway, PushPermission } from '@/platform/pushGateway';
import type { KeyValueStore } from '@/platform/types';
import { registerPushToken } from '@/services/push/registerPushToken';

const TOKEN_KEY = 'dev:pushToken';

type PushHandler = (data: PushData) => void;

export interface FakePushGateway extends PushGateway {
  permission: PushPermission;
  /** The token that the server has accepted since this launch. */
  registeredToken?: string;
  /** Delivers a push to the open app. */
  receivePush: PushHandler;
  tapPush: PushHandler;
}

declare global {
  /** The gateway of the running app, for tests and the debugger's console. */
  var fakePushGateway: FakePushGateway;
  /** Set before the app starts, it is the push whose tap launched the app. */
  var launchPush: PushData | undefined;
}

/** Returns a gateway whose token is stable across launches. GET /dev/pushes lists what it was sent. */
export function createFakePushGateway(keyValueStore: KeyValueStore): FakePushGateway {
  const receiveHandlers = new Set<PushHandler>();
  const tapHandlers = new Set<PushHandler>();

  async function loadToken(): Promise<string> {
    const token = (await keyValueStore.getItem(TOKEN_KEY)) ?? createId();
    await keyValueStore.setItem(TOKEN_KEY, token);
    return token;
  }
  let tokenPromise: Promise<string> | undefined;

  const gateway: FakePushGateway = {
    permission: 'granted',
    receivePush: (data) => receiveHandlers.forEach((handler) => handler(data)),
    tapPush: (data) => tapHandlers.forEach((handler) => handler(data)),
    getPermission: async () => gateway.permission,
    requestPermission: async () => (gateway.permission = 'granted'),
    openSettings: async () => void (gateway.permission = 'granted'),
    getToken: async () => ({ token: await (tokenPromise ??= loadToken()), platform: 'android' }),
    async register(pushToken) {
      await registerPushToken(pushToken);
      gateway.registeredToken = pushToken.token;
    },
    unregister: async () => undefined,
    onReceive(handler) {
      receiveHandlers.add(handler);
      return () => receiveHandlers.delete(handler);
    },
    onTap(handler) {
      tapHandlers.add(handler);
      if (globalThis.launchPush) handler(globalThis.launchPush);
      globalThis.launchPush = undefined;
      return () => tapHandlers.delete(handler);
    },
  };
  globalThis.fakePushGateway = gateway;
  return gateway;
}
