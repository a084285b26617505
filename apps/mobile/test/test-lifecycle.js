import { runCleanups } from './cleanups.ts';

afterEach(runCleanups);
