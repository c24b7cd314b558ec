// `npm run dev`: runs each development process, and stops them all when one of them exits.
import { type ChildProcess, spawn } from 'node:child_process';

const childProcesses: ChildProcess[] = [];

function stopProcesses(): void {
  childProcesses.forEach((childProcess) => childProcess.kill());
}

function startProcess(command: string, commandArguments: string[]): void {
  const env = { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', BROWSER: 'none', ...process.env };
  const childProcess = spawn(command, commandArguments, { cwd: __dirname, env, stdio: 'inherit' });
  childProcess.on('exit', (exitCode) => {
    process.exitCode ||= exitCode ?? 0;
    stopProcesses();
  });
  childProcesses.push(childProcess);
}

process.on('SIGINT', stopProcesses).on('SIGTERM', stopProcesses);
startProcess('tsx', ['server/main.ts']);
startProcess('expo', ['start', '--web', '--dev-client', '--port', '8081']);
