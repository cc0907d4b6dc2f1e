import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

// With a cold transform cache, the first render of a route compiles its modules.
configure({ asyncUtilTimeout: 30_000 });

beforeEach(() => AsyncStorage.clear());
