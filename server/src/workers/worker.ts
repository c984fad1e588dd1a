import { compare, hash } from 'bcryptjs';
import workerpool from 'workerpool';
import { analyzeFaces } from '../vision/attributes/analyzeFaces.js';
import { measureWink } from '../vision/eyes/measureWink.js';
import { trackFace } from '../vision/eyes/trackFace.js';
import { assessLiveness } from '../vision/liveness/assessLiveness.js';
import { loadModels } from '../vision/models.js';
import { embedFaces, extractEnrollmentFace, inspectFaces } from '../vision/pipelines.js';

const BCRYPT_COST = 10;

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

await loadModels();
workerpool.worker(tasks);
