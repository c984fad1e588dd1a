import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  textColors,
  typography,
} from '../config/theme';

export interface InputBoxProps extends TextInputProps {
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  boxStyle?: StyleProp<ViewStyle>;
}

/** A filled text input whose border turns white on focus. */
export function InputBox({
  leading,
  trailing,
  boxStyle,
  style,
  onBlur,
  ...inputProps
}: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        trailing === undefined && styles.symmetric,
        isFocused && styles.focused,
        boxStyle,
      ]}
    >
      {leading}
      <TextInput
        autoCorrect={false}
        keyboardAppearance="dark"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={textColors.tertiary}
        selectionColor={textColors.tertiary}
        cursorColor={textColors.primary}
        {...inputProps}
        onFocus={() => setIsFocused(true)}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    backgroundColor: colors.control,
  },
  symmetric: { paddingRight: spacing.lg },
  focused: { borderColor: colors.primary },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.sm,
    color: textColors.primary,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
