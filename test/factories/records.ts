import { createId, type Schemas } from './schemas';

export function buildBox(overrides: Partial<Schemas['Box']> = {}): Schemas['Box'] {
  return { x: 280, y: 360, w: 400, h: 480, ...overrides };
}

export function buildAccount(overrides: Partial<Schemas['Account']> = {}): Schemas['Account'] {
  return {
    id: createId('account'),
    email: 'operator@example.com',
    createdAt: new Date().toISOString(),
    winkEnabled: true,
    thresholds: {
      maxMatchDistance: 0.4,
      minLivenessScore: 70,
      maxClosedEar: 0.2,
      minOpenEar: 0.25,
      minTurnNoseOffset: 0.2,
      maxCenterNoseOffset: 0.1,
    },
    ...overrides,
  };
}

export function buildPerson(overrides: Partial<Schemas['Person']> = {}): Schemas['Person'] {
  const { name = 'Ana Test', createdAt = new Date().toISOString() } = overrides;
  return {
    id: createId('person'),
    name,
    nameLower: name.toLowerCase(),
    faceCount: 0,
    thumbnailImageId: null,
    createdAt,
    updatedAt: createdAt,
    ...overrides,
  };
}

export function buildFaceImage(
  overrides: Partial<Schemas['FaceImage']> = {},
): Schemas['FaceImage'] {
  const { id = createId('face') } = overrides;
  return {
    id,
    personId: createId('person'),
    imageRef: id,
    box: buildBox(),
    consent: true,
    createdAt: new Date().toISOString(),
    ...overrides,
  };
}
