import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import workerpool from 'workerpool';
import { ApiError } from '../http/ApiError.js';
import type { VisionError } from '../vision/VisionError.js';
import { TaskQueue } from './TaskQueue.js';
import type { WorkerTasks } from './worker.js';

// The extension is .ts under tsx and .js in the build.
const WORKER_PATH = fileURLToPath(new URL(`worker${extname(import.meta.url)}`, import.meta.url));

/** A worker that spends this long on one task is killed and replaced. */
export const TASK_TIMEOUT_MS = 60_000;

const TERMINATION_TIMEOUT_MS = 2000;

/** Both fields are set when a worker starts the task. */
interface RunningTask {
  processId?: number;
  timer?: NodeJS.Timeout;
}

/** Runs the CPU-bound tasks of worker.ts in child processes, and replaces a process that dies. */
export class WorkerPool {
  private readonly pool: workerpool.Pool;
  private readonly runningTasks = new Set<RunningTask>();

  constructor(readonly workerCount: number) {
    this.pool = workerpool.pool(WORKER_PATH, {
      // Ending a worker thread during an ONNX Runtime call would abort the whole server.
      workerType: 'process',
      minWorkers: workerCount,
      maxWorkers: workerCount,
      queueStrategy: new TaskQueue(workerCount),
      forkOpts: {
        serialization: 'advanced',
        // Under load, V8 would grow the semi-space to 16 MB. At 4 MB, it promotes decoded images
        // to the old generation.
        execArgv: [...process.execArgv, '--max-semi-space-size=8'],
        // glibc's per-thread arenas would keep tens of megabytes of freed image buffers.
        env: { ...process.env, MALLOC_ARENA_MAX: '1' },
      },
    });
  }

  /** Resolves once every worker has loaded the models. The pool must be idle. */
  getProcessIds(): Promise<number[]> {
    return Promise.all(
      Array.from({ length: this.workerCount }, () => this.runTask('getProcessId')),
    );
  }

  async runTask<Name extends keyof WorkerTasks>(
    taskName: Name,
    ...parameters: Parameters<WorkerTasks[Name]>
  ): Promise<Awaited<ReturnType<WorkerTasks[Name]>>> {
    const task: RunningTask = {};
    const handleStart = (processId: number) => {
      task.processId = processId;
      task.timer = setTimeout(killWorker, TASK_TIMEOUT_MS, task);
      this.runningTasks.add(task);
    };
    try {
      return await this.pool.exec<WorkerTasks[Name]>(taskName, parameters, { on: handleStart });
    } catch (error) {
      if (error instanceof workerpool.TerminateError) this.resumeQueue();
      throw isVisionError(error) ? new ApiError(error.errorCode, error.message) : error;
    } finally {
      clearTimeout(task.timer);
      this.runningTasks.delete(task);
    }
  }

  async terminate(): Promise<void> {
    // Without the timeout, workerpool waits forever for the exit of a worker that has already died.
    const termination = this.pool.terminate(true, TERMINATION_TIMEOUT_MS);
    this.runningTasks.forEach(killWorker);
    await Promise.allSettled([termination]);
  }

  /** After a worker dies, workerpool gives its replacement a queued task only on the next `exec`. */
  private resumeQueue(): void {
    if (this.pool.stats().pendingTasks > 0) void this.pool.exec('getProcessId');
  }
}

/** workerpool ends an unresponsive worker with SIGTERM, which these workers ignore. */
function killWorker({ processId }: RunningTask): void {
  if (processId) process.kill(processId, 'SIGKILL');
}

/** An error keeps its properties across the process boundary, and loses its class. */
function isVisionError(error: unknown): error is VisionError {
  return error instanceof Error && error.name === 'VisionError';
}
