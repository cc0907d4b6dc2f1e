import AsyncStorage from '@react-native-async-storage/async-storage';
import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

// With a cold transform cache, the first render of a route compiles its modules.
configure({ asyncUtilTimeout: 30_000 });

// A query starts its garbage-collection timer at unmount, and that would keep jest from exiting.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

beforeEach(() => AsyncStorage.clear());
