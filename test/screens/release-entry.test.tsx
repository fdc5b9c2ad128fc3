// The release entry itself, with its real adapters. Only the network beneath it is the fake.
import { useSession } from '@/stores/session';
import * as Sentry from '@sentry/react-native';
import { act, render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { router } from 'expo-router';
import * as SecureStore from 'expo-secure-store';
import { readdirSync } from 'node:fs';
import { appScreens } from '../tour/screens';
import { screen, settle } from './support/app';
import { furnishedShop } from './support/furnished';

const mockNetwork = {};

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), createURL: (path) => `lukoshko://${path}` }));
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: true }),
  getLastNotificationResponse: () => null,
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));
jest.mock('@/route-files', () => ({
  routeFiles: require('expo-router/testing-library').getMockContext('apps/mobile/src/app'),
}));
jest.mock('../../packages/client/src/http', () => ({ exchange: (_, route, input) => mockNetwork.send(route, input) }));
jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async () => '{"accessToken":"access","refreshToken":"refresh"}'),
}));

// The phone reads a fetched photo natively.
globalThis.FileReader = class {
  result = 'data:image/webp;base64,';
  readAsDataURL() {
    this.onload();
  }
};

const globalSocket = globalThis.WebSocket;
afterAll(() => (globalThis.WebSocket = globalSocket));

async function startRelease() {
  const { fake, ids } = await furnishedShop();
  mockNetwork.send = fake.services(true).connection.send;
  globalThis.WebSocket = jest.fn(fake.state.echo.dial);
  useSession.setState({ profileId: fake.state.profile.id });
  jest.useFakeTimers();
  require('../../apps/mobile/index');
  const [[Root]] = registerRootComponent.mock.calls;
  render(<Root />);
  await settle();
  return ids;
}

async function visit(path) {
  act(() => router.push(path));
  await settle();
  await settle();
}

test('the list of screens names every route file', () => {
  const paths = appScreens({}).map(({ path }) => path.split('?')[0]);
  const patterns = readdirSync('apps/mobile/src/app', { recursive: true })
    .filter((file) => /(^|\/)[^_+][^/]*\.tsx$/.test(file))
    .map((file) => file.replace(/\(\w+\)\/|\/?index|\.tsx/g, '').replace(/\[\w+\]/, '[^/]+'));
  expect(patterns.length).toBeGreaterThan(30);
  expect(patterns.filter((pattern) => !paths.some((path) => new RegExp(`^/${pattern}$`).test(path)))).toEqual([]);
});

test('every route mounts from the release entry', async () => {
  const ids = await startRelease();
  expect(SecureStore.getItemAsync).toHaveBeenCalled();
  for (const { name, path } of appScreens(ids)) {
    await visit(path);
    const failed =
      screen.queryByText(/^(Ой, что-то сломалось|Не получилось загрузить|Здесь ничего нет|Такой страницы нет)$/) !==
      null;
    expect({ name, failed, crashes: Sentry.captureException.mock.calls }).toEqual({
      name,
      failed: name === 'unknown-link',
      crashes: [],
    });
    if (router.canDismiss()) act(() => router.dismissTo('/'));
  }
});

test('a crash shows a friendly screen, and its report holds nothing personal', async () => {
  await startRelease();
  const { send } = mockNetwork;
  mockNetwork.send = async (route, input) => (route.path === '/family' ? {} : send(route, input));
  const logged = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await visit('/family');
  logged.mockRestore();
  expect(screen.getByText('Ой, что-то сломалось')).toBeOnTheScreen();
  expect(Sentry.captureException).toHaveBeenCalledTimes(1);

  const [[{ beforeSend, maxBreadcrumbs }]] = Sentry.init.mock.calls;
  const secret = '+79001234567 аллергия';
  const stacktrace = { frames: [{ function: 'CardFace', lineno: 7 }] };
  const report = beforeSend({
    ...{
      message: secret,
      user: { id: secret },
      extra: { secret },
      request: { url: secret },
      breadcrumbs: [{ message: secret }],
    },
    contexts: { device: { name: secret, model: 'Pixel' } },
    exception: {
      values: [{ type: 'TypeError', value: secret, stacktrace, mechanism: { type: 'generic', data: { secret } } }],
    },
  });
  expect(JSON.stringify(report)).not.toContain(secret);
  expect([report.exception.values[0].stacktrace, maxBreadcrumbs]).toEqual([stacktrace, 0]);
});
