import type { ChildProcess } from 'node:child_process';
import { setInterval } from 'node:timers';

const PARENT_POLL_INTERVAL_MS = 250;

const runningProcesses = new Set<ChildProcess>();
let isStopping = false;

/** Stops every supervised process, and exits once the last one has. */
export function stopAllProcesses(): void {
  isStopping = true;
  if (runningProcesses.size === 0) process.exit();
  runningProcesses.forEach((childProcess) => childProcess.kill());
}

/** When `childProcess` exits, the others are stopped too. */
export function superviseProcess(name: string, childProcess: ChildProcess): void {
  runningProcesses.add(childProcess);
  childProcess.once('exit', (exitCode) => {
    runningProcesses.delete(childProcess);
    if (!isStopping && exitCode) {
      console.error(`${name} exited with code ${exitCode}`);
      process.exitCode = exitCode;
    }
    stopAllProcesses();
  });
}

export function registerShutdownHandlers(): void {
  process.on('SIGINT', stopAllProcesses);
  process.on('SIGTERM', stopAllProcesses);

  // npm passes SIGTERM only to its shell, which may exit without forwarding it.
  const parentPid = process.ppid;
  setInterval(() => {
    if (!isStopping && process.ppid !== parentPid) stopAllProcesses();
  }, PARENT_POLL_INTERVAL_MS).unref();
}
