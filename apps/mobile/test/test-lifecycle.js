import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanups.ts';

configure({ asyncUtilTimeout: 20_000 });
afterEach(runCleanups);
