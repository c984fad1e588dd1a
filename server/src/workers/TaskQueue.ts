import type { WorkerPoolOptions } from 'workerpool';
import { ApiError } from '../http/ApiError.js';

type QueueStrategy = Exclude<WorkerPoolOptions['queueStrategy'], string | undefined>;
type Task = Parameters<QueueStrategy['push']>[0];

/** A full queue empties well within the app's 20 s request timeout. */
export const MAX_QUEUED_TASKS_PER_WORKER = 32;

/** One phone keeps at most three camera frames in flight. */
const MAX_QUEUED_FRAMES_PER_WORKER = 3;

const isFrameTask = (task: Task) => task.method === 'trackFace';

/**
 * A bounded FIFO queue in which camera frames yield to every other task. A late frame is useless
 * to the phone, so frames are rejected instead of waiting behind other tasks.
 */
export class TaskQueue implements QueueStrategy {
  private tasks: Task[] = [];
  private frameTasks: Task[] = [];

  constructor(private readonly workerCount: number) {}

  push(task: Task): void {
    if (!this.hasCapacityFor(task)) {
      rejectAsBusy(task);
    } else if (isFrameTask(task)) {
      this.frameTasks.push(task);
    } else {
      this.frameTasks.splice(0).forEach(rejectAsBusy);
      this.tasks.push(task);
    }
  }

  pop(): Task | undefined {
    return this.tasks.shift() ?? this.frameTasks.shift();
  }

  size(): number {
    return this.tasks.length + this.frameTasks.length;
  }

  contains(task: Task): boolean {
    return this.tasks.includes(task) || this.frameTasks.includes(task);
  }

  clear(): void {
    this.tasks = [];
    this.frameTasks = [];
  }

  private hasCapacityFor(task: Task): boolean {
    return isFrameTask(task)
      ? this.tasks.length === 0 &&
          this.frameTasks.length < this.workerCount * MAX_QUEUED_FRAMES_PER_WORKER
      : this.tasks.length < this.workerCount * MAX_QUEUED_TASKS_PER_WORKER;
  }
}

function rejectAsBusy(task: Task): void {
  const error = new ApiError('SERVER_BUSY', 'Every worker is busy', { retryAfterSeconds: 1 });
  // eslint-disable-next-line @typescript-eslint/no-unsafe-call -- workerpool types it as Function.
  task.resolver.reject(error);
}
