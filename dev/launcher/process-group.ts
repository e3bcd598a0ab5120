import type { ChildProcess } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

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

async function stopOnParentExit(): Promise<void> {
  const parentPid = process.ppid;
  while (process.ppid === parentPid) await setTimeout(PARENT_POLL_INTERVAL_MS, undefined, { ref: false });
  if (!isStopping) stopAllProcesses();
}

export function registerShutdownHandlers(): void {
  process.on('SIGINT', stopAllProcesses);
  process.on('SIGTERM', stopAllProcesses);

  // npm passes SIGTERM only to its shell, which may exit without forwarding it.
  void stopOnParentExit();
}
