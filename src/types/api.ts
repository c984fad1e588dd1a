import type { components } from '../services/api/schema.generated';

export type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type Box = Schemas['Box'];
export type CompletedOperation = Schemas['CompletedOperation'];
export type FaceImage = Schemas['FaceImage'];
export type ImageSize = Schemas['ImageSize'];
export type Operation = Schemas['Operation'];
export type OperationType = Schemas['OperationType'];
export type Person = Schemas['Person'];
export type PersonDetail = Schemas['PersonDetail'];
export type Side = Schemas['Side'];
export type Thresholds = Schemas['Thresholds'];

export type PersonSummary = Pick<Person, 'id' | 'name' | 'thumbnailImageId'>;
