import { NativeModules } from 'react-native';

// Each file in this folder fakes a library's native half after its source, and installs the fake
// on import. A test imports it before the adapter, so the library's own JavaScript runs on top.

const core = jest.requireMock<{ requireNativeModule: (name: string) => unknown }>(
  'expo-modules-core',
);
const requirePresetModule = core.requireNativeModule;

// Jest's preset would otherwise claim to be Expo Go, where notifications take another path.
const expoModules = new Map<string, object | null>([['ExpoGo', null]]);

core.requireNativeModule = (name) =>
  expoModules.has(name) ? expoModules.get(name) : requirePresetModule(name);

export function installExpoModule(name: string, module: object): void {
  expoModules.set(name, module);
}

export function installReactNativeModule(name: string, module: object): void {
  Object.defineProperty(NativeModules, name, { value: module, configurable: true });
}

export const codedError = (code: string | number, message: string) =>
  Object.assign(new Error(message), { code });

/** A fake's state, put back before each test. */
export function freshEachTest<State extends object>(create: () => State): State {
  const state = create();
  beforeEach(() => {
    Object.assign(state, create());
  });
  return state;
}
