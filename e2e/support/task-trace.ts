import type { Page } from '@playwright/test';

const CPU_THROTTLING_RATE = 4;
const TRACE_CATEGORIES = ['disabled-by-default-devtools.timeline', 'blink.user_timing'];
// Longer than the search delay, a drop's animation and a list's batches.
const QUIET_PERIOD_MS = 600;
const MAX_WORK_DURATION_MS = 120_000;

interface TraceEvent {
  name: string;
  pid: number;
  tid: number;
  /** The start time, in microseconds. */
  ts: number;
  /** The CPU time, in microseconds. */
  tdur?: number;
  args?: { name?: string };
}

export interface TaskDurations {
  longestMs: number;
  /** Of the tasks that started while no progress indicator had been painted. */
  longestWithoutProgressMs: number;
}

/** Runs in the page. Marks the first frame that has a progress indicator, and the removal of the last indicator. */
export function markProgressChanges() {
  let hadProgress = false;
  new MutationObserver(() => {
    const hasProgress = document.querySelector('[role=progressbar]') !== null;
    if (hasProgress === hadProgress) return;
    hadProgress = hasProgress;
    if (hasProgress) requestAnimationFrame(() => hadProgress && performance.mark('progress-start'));
    else performance.mark('progress-end');
  }).observe(document, { childList: true, subtree: true });
}

export async function waitUntilIdle(page: Page) {
  // A spinner stays while the share sheet, a dialog element, is open.
  const isIdle = () => !document.querySelector('[role=progressbar]') || document.querySelector('dialog[open]');
  await page.waitForTimeout(QUIET_PERIOD_MS);
  await page.waitForFunction(isIdle, null, { polling: QUIET_PERIOD_MS, timeout: MAX_WORK_DURATION_MS });
}

function summarizeTrace(events: TraceEvent[]): TaskDurations {
  const mainThreads = events.filter((event) => event.args?.name === 'CrRendererMain');
  const marks = events
    .filter((event) => event.name.startsWith('progress-'))
    .sort((first, second) => first.ts - second.ts);
  const tasks = events.filter(
    (event) => event.name === 'RunTask' && mainThreads.some(({ pid, tid }) => event.pid === pid && event.tid === tid),
  );
  if (!tasks.some((task) => task.tdur)) throw new Error('The trace has no main-thread task with a CPU time');

  const lacksProgress = (task: TraceEvent) => marks.findLast((mark) => mark.ts < task.ts)?.name !== 'progress-start';
  const getLongestMs = (candidates: TraceEvent[]) => Math.max(...candidates.map((task) => task.tdur ?? 0)) / 1_000;
  return { longestMs: getLongestMs(tasks), longestWithoutProgressMs: getLongestMs(tasks.filter(lacksProgress)) };
}

/** Traces the main thread from `action` until the app is idle. A locator runs in the page, so `action` must use none. */
export async function traceTasks(page: Page, action: () => Promise<unknown>) {
  const browser = page.context().browser()!;
  const session = await page.context().newCDPSession(page);
  await browser.startTracing(page, { categories: TRACE_CATEGORIES });
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });

  await action();
  await waitUntilIdle(page);
  await page.waitForTimeout(QUIET_PERIOD_MS);

  await session.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  return summarizeTrace(JSON.parse(String(await browser.stopTracing())).traceEvents);
}
