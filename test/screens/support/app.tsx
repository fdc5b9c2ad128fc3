import { ServicesContext } from '@/providers/services';
import { useOverlays } from '@/stores/overlays';
import { useMilestones, useSession } from '@/stores/session';
import { forgetPersonalStores } from '@/stores/stored';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

/** Lets the app's promises and timers run. */
export const settle = (milliseconds = 100) => act(() => jest.advanceTimersByTimeAsync(milliseconds));

export async function wipePhone() {
  forgetPersonalStores();
  useOverlays.setState(useOverlays.getInitialState());
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
}

function memoryPhotoFolder() {
  const folder = {
    names: [],
    keep: async ({ uri }) => folder.names.push(uri) && uri,
    uriOf: (name) => name,
    fileOf: async (name) => ({ uri: name, name, type: 'image/jpeg' }),
    keepOnly: (names) => void (folder.names = folder.names.filter((name) => names.includes(name))),
  };
  return folder;
}

/** Mounts the whole app at an address, on a fake shop. It returns the services that it handed in. */
export async function openApp(fake, url, { signedIn = true, ...overrides } = {}) {
  await wipePhone();
  useMilestones.setState({ welcomed: true, askedForRating: false });
  const services = {
    ...fake.services(signedIn),
    brightness: { raise: jest.fn(), restore: jest.fn() },
    crashReports: { report: jest.fn() },
    photoFolder: memoryPhotoFolder(),
    ...overrides,
  };
  if (signedIn) useSession.setState({ profileId: fake.state.profile.id });
  renderRouter('apps/mobile/src/app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await settle();
  await settle();
  return services;
}

export async function press(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await settle();
}

export async function type(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
}

export { screen };
