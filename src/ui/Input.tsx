import { useState } from 'react';
import { TextInput, useWindowDimensions, type TextInputProps } from 'react-native';
import { textStyles, useColors } from './theme';

export interface InputProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> {
  text: string;
  onChangeText: (text: string) => void;
}

/**
 * On iOS, writing a value back while the user types can break Japanese composition. So the native
 * input keeps its own text, and is made anew when `text` changes by other means than typing.
 */
export function Input({ text, onChangeText, style, ...props }: InputProps) {
  const colors = useColors();
  // A new theme or text size makes React Native put the initial text back, so it counts as well.
  const look = `${colors.text} ${useWindowDimensions().fontScale}`;
  const [native, setNative] = useState({ key: 0, initialText: text, text, look });
  if (text !== native.text || look !== native.look) {
    setNative({ key: native.key + 1, initialText: text, text, look });
  }

  return (
    <TextInput
      key={native.key}
      defaultValue={native.initialText}
      onChangeText={(typed) => {
        setNative({ ...native, text: typed });
        onChangeText(typed);
      }}
      autoCorrect={false}
      placeholderTextColor={colors.muted}
      style={[{ color: colors.text, fontSize: textStyles.body.fontSize }, style]}
      {...props}
    />
  );
}
