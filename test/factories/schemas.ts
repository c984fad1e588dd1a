import type { components } from '../../src/services/api/schema.generated';

export type Schemas = components['schemas'];

let idCount = 0;

/** Identifiers with the same prefix sort in order of creation. */
export function createId(prefix: string): string {
  return `${prefix}-${String(++idCount).padStart(5, '0')}`;
}
