import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { PhotoLayout } from '../../services/overlays/types';

/** Fills its parent, and scales the frame to fit inside it. */
export function OverlayPaths({ layout: { frameSize, paths } }: { layout: PhotoLayout }) {
  if (paths.length === 0) {
    return null;
  }
  return (
    <Svg
      testID="face-overlay"
      width="100%"
      height="100%"
      viewBox={`0 0 ${frameSize.width} ${frameSize.height}`}
      style={StyleSheet.absoluteFill}
    >
      {paths.map((path, index) => (
        <Path key={index} {...path} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
