import { describeOperation } from '../../../src/services/results/describeOperation';
import {
  buildAccount,
  buildAnalyzedFace,
  buildAnalyzeOperation,
  buildFailedOperation,
  buildIdentity,
  buildLivenessOperation,
  buildRecognizedFace,
  buildRecognizeOperation,
  buildUnknownFace,
  buildVerifiedFace,
  buildVerifyOperation,
  buildWinkOperation,
} from '../../factories';

const { thresholds } = buildAccount();
const enrolledFace = buildVerifiedFace({ name: 'Ana Test', enrolledImageRef: 'enrolled' });

test.each([
  ['Match', '75%', buildVerifyOperation()],
  ['No match', '49%', buildVerifyOperation({ distance: 0.4004 })],
  [
    'Match with Ana Test',
    '75%',
    buildVerifyOperation({ faces: [buildVerifiedFace(), enrolledFace] }),
  ],
  ['Unknown', '10%', buildRecognizeOperation({ faces: [buildUnknownFace()] })],
  [
    'Ana Test, 1 unknown',
    '75%',
    buildRecognizeOperation({ faces: [buildUnknownFace(), buildRecognizedFace()] }),
  ],
  [
    'Ben Test, Ana Test',
    '90%',
    buildRecognizeOperation({
      faces: [buildRecognizedFace(), buildRecognizedFace({ name: 'Ben Test', distance: 0.08 })],
    }),
  ],
  [
    'Ana Test or Ben Test',
    '75%',
    buildRecognizeOperation({
      faces: [buildRecognizedFace({ alternative: buildIdentity({ name: 'Ben Test' }) })],
    }),
  ],
  [
    'Happy, 1 more face',
    '82%',
    buildAnalyzeOperation({ faces: [buildAnalyzedFace(), buildAnalyzedFace()] }),
  ],
  ['Live: Ana Test (75% match)', '93%', buildLivenessOperation({ identity: buildIdentity() })],
  ['Spoof', '93%', buildLivenessOperation({ score: 34 })],
  ['Right wink', '91%', buildWinkOperation({ eye: 'right' })],
  ['No wink', '91%', buildWinkOperation({ confirmed: false })],
  ['Face too small', 'Failed', buildFailedOperation({ errorCode: 'FACE_TOO_SMALL' })],
  ['Still running', 'Pending', buildFailedOperation({ status: 'pending', errorCode: undefined })],
])('an operation is summarised as "%s" with "%s"', (outcome, confidenceLabel, operation) => {
  expect(describeOperation(operation, { thresholds })).toMatchObject({ outcome, confidenceLabel });
});

test('a verification against a person shows their enrolled photo second', () => {
  const operation = buildVerifyOperation(
    { faces: [buildVerifiedFace(), enrolledFace] },
    { inputImageRefs: ['upload'] },
  );

  const { photos } = describeOperation(operation, { thresholds });

  expect(photos.map(photo => photo.imageRef)).toEqual(['upload', 'enrolled']);
});

test('a right-to-left name is isolated from the count that follows it', () => {
  const faces = [buildRecognizedFace({ name: 'نور' }), buildUnknownFace()];

  const { outcome } = describeOperation(buildRecognizeOperation({ faces }), { thresholds });

  expect(outcome).toBe('\u2068نور\u2069, 1 unknown');
});
