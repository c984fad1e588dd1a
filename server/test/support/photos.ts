import {
  createGroupPhoto,
  createNoFacePhoto,
  createSecondSubjectPhoto,
  createSmallFacePhoto,
  createStrangerPhoto,
  createSubjectPhoto,
} from '../fixtures/photos.js';

export const photos = {
  subject: await createSubjectPhoto(),
  secondSubject: await createSecondSubjectPhoto(),
  stranger: await createStrangerPhoto(),
  /** The stranger, who has the larger face, and the subject. */
  group: await createGroupPhoto(),
  noFace: await createNoFacePhoto(),
  smallFace: await createSmallFacePhoto(),
};
