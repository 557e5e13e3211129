import {backOff} from 'exponential-backoff';
import {isApiError, isTemporaryError} from '../api/errors';
import {RETRY_OPTIONS} from '../retryOptions';

interface Run {
  isExecuting: boolean;
  isRepeatRequested: boolean;
}

/** Runs one task at a time for each key, and retries temporary failures with backoff. */
export class TaskRunner {
  private readonly runs = new Map<string, Run>();

  /**
   * While the key's task executes, this makes it execute once more. While it
   * waits for a retry, this replaces the wait. An API refusal ends the run.
   */
  async run(key: string, task: () => Promise<void>) {
    const currentRun = this.runs.get(key);
    if (currentRun?.isExecuting) {
      currentRun.isRepeatRequested = true;
      return;
    }
    const run = {isExecuting: false, isRepeatRequested: false};
    this.runs.set(key, run);
    try {
      await backOff(
        async () => this.runs.get(key) === run && this.execute(run, task),
        {...RETRY_OPTIONS, retry: isTemporaryError},
      );
    } catch (error) {
      if (!isApiError(error)) {
        throw error;
      }
    }
  }

  private async execute(run: Run, task: () => Promise<void>) {
    run.isExecuting = true;
    try {
      do {
        run.isRepeatRequested = false;
        await task().catch(error => {
          if (!run.isRepeatRequested) {
            throw error;
          }
        });
      } while (run.isRepeatRequested);
    } finally {
      run.isExecuting = false;
    }
  }
}
