import { configure } from '@testing-library/react-native';

import { runCleanups } from './cleanups.ts';
import { ObservedWebSocket } from './observed-web-socket.ts';

globalThis.WebSocket = ObservedWebSocket;
configure({ asyncUtilTimeout: 20_000 });
afterEach(runCleanups);
