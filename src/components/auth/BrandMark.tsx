import Svg, { Path } from 'react-native-svg';
import { colors } from '../../config/theme';

const MARK_SIZE = 56;
const MARK_PATH =
  'M24 2a22 22 0 1 0 0 44a22 22 0 1 0 0-44ZM24 5.5a18.5 18.5 0 0 1 0 37V31h6L24 15ZM14.5 17a2.75 2.75 0 1 0 0 5.5a2.75 2.75 0 1 0 0-5.5ZM33.5 17a2.75 2.75 0 1 0 0 5.5a2.75 2.75 0 1 0 0-5.5Z';

export function BrandMark() {
  return (
    <Svg width={MARK_SIZE} height={MARK_SIZE} viewBox="0 0 48 48">
      <Path d={MARK_PATH} fill={colors.primary} fillRule="evenodd" />
    </Svg>
  );
}
