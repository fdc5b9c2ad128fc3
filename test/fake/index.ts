// An in-memory fake of the app's routes, for one shopper, built on the rules in packages/core.
import { bindRoutes, liveSocket } from '@lukoshko/client';
import { mayCall, Refusal, shopRoutes } from '@lukoshko/core';
import { pollingPush } from '../../dev/mobile/polling-push';
import { account } from './account';
import { chat } from './chat';
import { family } from './family';
import { notices } from './notices';
import { shopping } from './shopping';

/** Each part adds its records to `state`, and returns its handlers by route name. */
const PARTS = [account, shopping, family, chat, notices];

const nameOf = (route) => Object.keys(shopRoutes).find((name) => shopRoutes[name] === route);

function parsed(route, input) {
  const parts = ['params', 'query', 'headers', 'body'].filter((part) => route[part]);
  const results = parts.map((part) => [part, route[part].safeParse(input[part] ?? {})]);
  if (results.some(([, result]) => !result.success)) throw new Refusal('invalid_input');
  return { ...input, ...Object.fromEntries(results.map(([part, result]) => [part, result.data])) };
}

export function fakeShop() {
  const state = { offline: false };
  const handlers = Object.assign({}, ...PARTS.map((part) => part(state)));

  function connect(signedIn) {
    const listeners = new Set();
    return {
      baseUrl: 'https://shop.test',
      async send(route, input) {
        listeners.forEach((listener) => listener(state.offline ? 'unreachable' : 'reached'));
        if (state.offline) throw new Refusal('offline');
        if (!mayCall(route.access, signedIn ? 'shopper' : 'guest')) throw new Refusal('unauthorized');
        const answer = handlers[nameOf(route)]({ ...parsed(route, input), signedIn });
        return route.response?.parse(answer);
      },
      accessToken: async () => (signedIn ? 'access' : null),
      renew: async () => 'access',
      signIn: async () => void (signedIn = true),
      signOut: async () => void (signedIn = false),
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  }

  /** The app's own socket client runs on the echo server. */
  function services(signedIn) {
    const connection = connect(signedIn);
    const api = bindRoutes(shopRoutes, connection.send);
    return { connection, socket: liveSocket(connection, api.getMe, state.echo.dial), push: pollingPush(api) };
  }

  return { state, handlers, services };
}
