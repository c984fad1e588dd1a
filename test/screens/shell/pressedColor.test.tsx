import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { colors } from '../../../src/config/theme';
import { createFakes } from '../../createFakes';
import { buildAnalyzedFace, buildVerifyOperation } from '../../factories';
import { advanceTime, renderApp } from '../../renderApp';
import { pressButtons } from '../../screenActions';

const touchEvent = {
  persist() {},
  currentTarget: { measure() {} },
  nativeEvent: { pageX: 0, pageY: 0, touches: [], changedTouches: [] },
};

/** Holds each enabled pressable on the screen, and returns the background colours shown. */
function collectPressedColors(): Set<string> {
  const pressables = screen.root.findAll(
    ({ type, props }) =>
      typeof type === 'string' && props.role && props.onStartShouldSetResponder?.(),
  );
  return new Set(
    pressables.map(pressable => {
      act(() => void pressable.props.onResponderGrant(touchEvent));
      const { backgroundColor } = StyleSheet.flatten(pressable.props.style);
      act(() => pressable.props.onResponderTerminate(touchEvent));
      return backgroundColor;
    }),
  );
}

const signedOutPaths = {
  'Sign-in': [],
  Register: ['Create an account'],
  'Reset password': ['Forgot password?'],
};

const signedInPaths = {
  Home: [],
  People: ['People', 'Add person'],
  'Person Detail': ['Ana Test', 'Photo 1 of 1'],
  'Add Face': ['Ana Test', 'Add Face', 'Add photo', 'Gallery'],
  Verify: ['Verify', 'Add second photo'],
  Camera: ['Recognize', 'Add photo', 'Camera'],
  'a Recognize Result': ['Recognize', 'Add photo', 'Gallery', 'Identify'],
  'an Analyze Result': ['Analyze', 'Add photo', 'Gallery', 'Analyze'],
  Liveness: ['Liveness'],
  Wink: ['Wink'],
  History: ['History', /^Date range/],
  Settings: ['Settings', /^Delete account/],
};

describe.each([
  [false, signedOutPaths],
  [true, signedInPaths],
])('when signedIn is %s', (signedIn, paths) => {
  test.each(Object.entries(paths))(
    'every pressable of %s shows the pressed colour',
    async (_screenName, buttonNames) => {
      const fakes = createFakes();
      fakes.account.addPerson({ name: 'Ana Test', faceCount: 1 });
      fakes.account.addOperation(buildVerifyOperation());
      fakes.api.setResults('analyzeFaces', { faces: [buildAnalyzedFace(), buildAnalyzedFace()] });
      await renderApp({ fakes, signedIn });
      await pressButtons(...buttonNames);
      await advanceTime(200);

      expect(collectPressedColors()).toEqual(new Set([colors.pressed]));
    },
  );
});
