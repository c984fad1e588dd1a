import { fireEvent, screen } from '@testing-library/react-native';
import { createFakes } from '../../createFakes';
import {
  buildAnalyzedFace,
  buildAnalyzeOperation,
  buildFailedOperation,
  buildIdentity,
  buildLivenessOperation,
  buildRecognizedFace,
  buildRecognizeOperation,
  buildVerifiedFace,
  buildVerifyOperation,
  buildWinkOperation,
} from '../../factories';
import { advanceTime } from '../../renderApp';
import { findButton, pressButtons } from '../../screenActions';
import { buildEnrolledMatch, openFirstRow, openHistory, openResult } from './support';

test('a distance just over the threshold shows values on the No match side', async () => {
  await openResult(buildVerifyOperation({ distance: 0.4004 }));

  expect(screen.getByLabelText('No match, 49% confidence')).toBeOnTheScreen();
  expect(screen.getByText('0.41')).toBeOnTheScreen();
});

test('a verification marks the face in both photos', async () => {
  await openResult(buildVerifyOperation());

  expect(screen.getAllByTestId('face-overlay')).toHaveLength(2);
});

test('a verification names the photo in which the largest face was used', async () => {
  const faces = [buildVerifiedFace(), buildVerifiedFace({ skippedFaceCount: 2 })];
  await openResult(buildVerifyOperation({ faces }));

  expect(
    screen.getByText(/second photo shows 3 faces. The largest face was used/),
  ).toBeOnTheScreen();
});

test('a match opens the enrolled person', async () => {
  const fakes = createFakes();
  await openResult(buildEnrolledMatch(fakes), fakes);

  await pressButtons('Ana Test, 75% confidence, Distance 0.20');

  expect(screen.getByLabelText('Delete Person')).toBeOnTheScreen();
});

test('a double tap on a match opens the person once', async () => {
  const fakes = createFakes();
  await openResult(buildEnrolledMatch(fakes), fakes);
  const row = await findButton(/^Ana Test, 75%/);

  fireEvent.press(row);
  fireEvent.press(row);
  await pressButtons('Back');

  expect(screen.getByRole('heading', { name: 'Result' })).toBeOnTheScreen();
});

test('a second person within the threshold is shown with their confidence', async () => {
  const alternative = buildIdentity({ name: 'Ben Test', distance: 0.24 });
  await openResult(buildRecognizeOperation({ faces: [buildRecognizedFace({ alternative })] }));

  expect(screen.getByText(/could be either/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ben Test, 70% confidence/)).toBeOnTheScreen();
});

test('a recognition counts the skipped faces', async () => {
  await openResult(buildRecognizeOperation({ skippedFaceCount: 2 }));

  expect(screen.getByText(/^2 more faces were skipped/)).toBeOnTheScreen();
});

test('the face strip chooses whose estimates are shown', async () => {
  const faces = [buildAnalyzedFace({ age: 31 }), buildAnalyzedFace({ age: 58 })];
  await openResult(buildAnalyzeOperation({ faces }));

  await pressButtons('Face 2');

  expect(screen.getByLabelText(/^Age/)).toHaveAccessibleName('Age 58, 64% confidence');
});

test('a Live result names the person with the match confidence', async () => {
  await openResult(buildLivenessOperation({ identity: buildIdentity(), challengePassed: true }));

  expect(screen.getByLabelText('Live, 93% confidence')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Ana Test, 75% confidence/)).toBeOnTheScreen();
});

test('a liveness result breaks its score down into four bars', async () => {
  await openResult(buildLivenessOperation());

  expect(screen.getByText('88 / 100')).toBeOnTheScreen();
  const bars = screen
    .getAllByRole('progressbar')
    .map(({ props }) => `${props['aria-label']} ${props['aria-valuetext']}`);
  expect(bars).toEqual(['Texture 84', 'Colour 80', 'Frequency 85', 'Model 95']);
});

test('a Spoof without a head turn says what to try next', async () => {
  await openResult(buildLivenessOperation({ score: 34, challengePassed: false }));

  expect(screen.getByText('Not seen')).toBeOnTheScreen();
  expect(screen.getByText(/follow each arrow/)).toBeOnTheScreen();
});

test('a liveness verdict under 50% confidence asks for another check', async () => {
  await openResult(buildLivenessOperation({ score: 66, confidence: 27 }));

  expect(screen.getByText(/Repeat the check before you rely/)).toBeOnTheScreen();
});

test('a wink shows the eye and both ratios', async () => {
  await openResult(buildWinkOperation());

  expect(screen.getByLabelText('Left wink, 91% confidence')).toBeOnTheScreen();
  expect(screen.getByLabelText('Left eye 0.11, Closed')).toBeOnTheScreen();
  expect(screen.getByLabelText('Right eye 0.31, Open')).toBeOnTheScreen();
});

test('a failed verification says why and in which photo', async () => {
  await openResult(buildFailedOperation({ resultJson: { imageIndex: 1 } }));

  expect(screen.getByText('No face found')).toBeOnTheScreen();
  expect(screen.getByText(/^The second photo couldn’t be used/)).toBeOnTheScreen();
});

test('a pending operation turns into its result', async () => {
  const pendingOperation = buildFailedOperation({ status: 'pending', errorCode: undefined });
  const { account } = await openResult(pendingOperation);
  expect(screen.getByText('Still running')).toBeOnTheScreen();

  account.addOperation(buildVerifyOperation({}, { id: pendingOperation.id }));
  await advanceTime(2500);

  expect(screen.getByLabelText('Match, 75% confidence')).toBeOnTheScreen();
});

test('the match of a deleted person has no photo', async () => {
  const fakes = createFakes();
  const { matchedPersonIds } = fakes.account.addOperation(buildEnrolledMatch(fakes));
  fakes.account.deletePerson(matchedPersonIds[0]);

  await openHistory([], fakes);
  await openFirstRow();

  expect(screen.getByText('Photo removed')).toBeOnTheScreen();
  expect(screen.getByText('Deleted person')).toBeOnTheScreen();
});
