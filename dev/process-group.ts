import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process';
import { constants } from 'node:os';

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'] as const;

/** Child processes that stop together, and also when this process receives a signal. */
export interface ProcessGroup {
  /** Aborts when the group stops. */
  signal: AbortSignal;
  /** Starts a process whose exit stops the group and sets this process's exit code. */
  startRequired(command: string, commandArguments: string[], options?: SpawnOptions): void;
  /** Starts a process whose exit leaves the others running. */
  startOptional(command: string, commandArguments: string[], options?: SpawnOptions): ChildProcess;
  stopAll(exitCode: number): void;
}

export function createProcessGroup(): ProcessGroup {
  const controller = new AbortController();
  const { signal } = controller;

  const group: ProcessGroup = {
    signal,
    startRequired(command, commandArguments, options) {
      group
        .startOptional(command, commandArguments, options)
        .on('error', (error) => console.error(error.message))
        .on('close', (exitCode) => group.stopAll(exitCode ?? 1));
    },
    startOptional(command, commandArguments, options) {
      signal.throwIfAborted();
      const childProcess = spawn(command, commandArguments, { stdio: 'inherit', ...options });
      signal.addEventListener('abort', () => childProcess.kill());
      return childProcess;
    },
    stopAll(exitCode) {
      process.exitCode ??= exitCode;
      controller.abort();
    },
  };

  for (const name of STOP_SIGNALS) {
    process.on(name, () => group.stopAll(128 + constants.signals[name]));
  }
  return group;
}
