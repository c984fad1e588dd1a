import { constants, getPriority, setPriority } from 'node:os';
import { compare, hash } from 'bcryptjs';
import workerpool from 'workerpool';
import { analyzeFaces } from '../vision/attributes/analyzeFaces.js';
import { measureWink } from '../vision/eyes/measureWink.js';
import { trackFace } from '../vision/eyes/trackFace.js';
import { assessLiveness } from '../vision/liveness/assessLiveness.js';
import { loadModels } from '../vision/models.js';
import { embedFaces, extractEnrollmentFace, inspectFaces } from '../vision/pipelines.js';

const BCRYPT_COST = 10;
const NICE_INCREMENT = 10;

const tasks = {
  getProcessId: () => process.pid,
  hashSecret: (secret: string) => hash(secret, BCRYPT_COST),
  verifySecret: (secret: string, secretHash: string) => compare(secret, secretHash),
  inspectFaces,
  extractEnrollmentFace,
  embedFaces,
  analyzeFaces,
  assessLiveness,
  measureWink,
  trackFace,
};

export type WorkerTasks = typeof tasks;

/** Tells the pool which process has started the task, so that it can enforce the task timeout. */
function addStartEvent(task: (...parameters: never[]) => unknown) {
  return (...parameters: never[]) => {
    workerpool.workerEmit(process.pid);
    return task(...parameters);
  };
}

// A signal to the server's process group must not end a worker before the requests drain. A worker
// exits when the pool tells it to, or when its IPC channel closes.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => undefined);

await loadModels();

// The models occupy every core, and the main process must not wait for one. Linux's autogroup
// scheduling compares priorities only within a session, so workers must not be detached.
setPriority(Math.min(getPriority() + NICE_INCREMENT, constants.priority.PRIORITY_LOW));

workerpool.worker(
  Object.fromEntries(Object.entries(tasks).map(([name, task]) => [name, addStartEvent(task)])),
);
