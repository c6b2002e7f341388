import { Mutex } from 'async-mutex';

import { classifyError, type AppError } from '../api/errors';
import { calculateBackoffMs } from './backoff';
import { pullCrawls, pushCrawl, pushOwnerStop } from './crawlSync';
import { syncDrinks } from './drinkSync';
import { syncMarks } from './markSync';
import { pushReport } from './reportSync';
import type { SyncContext, SyncMode, SyncStep } from './syncContext';

const MAX_RETRY_DELAY_MS = 5 * 60_000;

/** Crawls come first because other people wait for them, and drinks last because there can be thousands. */
const SYNC_STEPS = [
  pushCrawl,
  pushOwnerStop,
  pullCrawls,
  pushReport,
  syncMarks,
  syncDrinks,
];

export interface SyncActivity {
  isSyncing: boolean;
  /** The cause of the last run's failure. */
  error: AppError | null;
}

/** Processes the outbox, which is the set of unsynced records, one run at a time. */
export class SyncEngine {
  private readonly runMutex = new Mutex();
  private readonly stepMutex = new Mutex();
  /** `Retry-After` holds back only the step that received it: the limit on reports lasts an hour. */
  private readonly deferredSteps = new Map<
    SyncStep,
    { error: AppError; retryAtMs: number }
  >();
  private isEnabled = false;
  private requestedMode: SyncMode | null = null;
  private failureCount = 0;
  private lastError: AppError | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly context: SyncContext,
    private readonly onActivityChanged: (activity: SyncActivity) => void,
  ) {}

  /** While disabled, `requestSync` does nothing and no retry is scheduled. */
  setEnabled(isEnabled: boolean): void {
    // NetInfo also reports each change of signal strength.
    if (isEnabled !== this.isEnabled) {
      this.isEnabled = isEnabled;
      clearTimeout(this.retryTimer);
      this.requestSync('pushAndPull');
    }
  }

  /** Starts a run in the background. Requests made during a run share the next one. */
  requestSync(mode: SyncMode): void {
    if (this.isEnabled) {
      this.runSync(mode);
    }
  }

  /** Resolves, once a run has ended, to its error or null. Never rejects. */
  runSync(mode: SyncMode): Promise<AppError | null> {
    if (this.requestedMode !== 'pushAndPull') {
      this.requestedMode = mode;
    }
    return this.runMutex.runExclusive(async () => {
      const { requestedMode } = this;
      this.requestedMode = null;
      if (!this.context.isSignedIn()) {
        this.lastError = null;
        this.deferredSteps.clear();
      } else if (requestedMode !== null) {
        clearTimeout(this.retryTimer);
        this.onActivityChanged({ isSyncing: true, error: null });
        // A failed run may have left a pull unfinished.
        this.lastError = await this.processOutbox(
          this.lastError ? 'pushAndPull' : requestedMode,
        );
        this.onActivityChanged({ isSyncing: false, error: this.lastError });
        this.scheduleRetry();
      }
      return this.lastError;
    });
  }

  /** Runs `operation` between two steps, so that no response in flight can undo its writes. */
  runExclusive<Result>(
    operation: (context: SyncContext) => Promise<Result>,
  ): Promise<Result> {
    return this.stepMutex.runExclusive(() => operation(this.context));
  }

  private async processOutbox(mode: SyncMode): Promise<AppError | null> {
    let lastError: AppError | null = null;
    for (const step of SYNC_STEPS) {
      lastError = (await this.attemptStep(step, mode)) ?? lastError;
      // Any other failure can be limited to one route, so the remaining steps still run.
      if (lastError?.kind === 'network') {
        break;
      }
    }
    return lastError;
  }

  private async attemptStep(
    step: SyncStep,
    mode: SyncMode,
  ): Promise<AppError | null> {
    const deferral = this.deferredSteps.get(step);
    if (deferral && Date.now() < deferral.retryAtMs) {
      return deferral.error;
    }
    try {
      await this.repeatStep(step, mode);
      return null;
    } catch (cause) {
      const error = classifyError(cause);
      if (error.retryAfterS) {
        const retryAtMs = Date.now() + error.retryAfterS * 1000;
        this.deferredSteps.set(step, { error, retryAtMs });
      }
      return error;
    }
  }

  private async repeatStep(step: SyncStep, mode: SyncMode): Promise<void> {
    const { hasMore } = await this.runExclusive(async context =>
      context.isSignedIn() ? step(context, mode) : { hasMore: false },
    );
    if (hasMore) {
      // The remaining work can be pages to pull, with nothing left to push.
      await this.repeatStep(step, 'pushAndPull');
    }
  }

  private scheduleRetry(): void {
    this.failureCount = this.lastError ? this.failureCount + 1 : 0;
    if (this.lastError && this.isEnabled) {
      this.retryTimer = setTimeout(
        () => this.requestSync('pushAndPull'),
        calculateBackoffMs(this.failureCount, MAX_RETRY_DELAY_MS),
      );
    }
  }
}
