// Runs the dev server on the local network, then Metro, which needs the terminal for its QR code.
import { spawn } from 'node:child_process';

process.env.HOST ??= '0.0.0.0';
await import('./main.ts');

const metro = spawn('npm start --workspace dev/mobile', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_API_PORT: process.env.PORT },
});
metro.on('exit', (exitCode) => process.exit(exitCode));
