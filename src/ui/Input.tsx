import { useState } from 'react';
import { TextInput, useColorScheme, useWindowDimensions, type TextInputProps } from 'react-native';
import { textStyles, useColors } from './theme';

export interface InputProps extends Omit<TextInputProps, 'value' | 'defaultValue' | 'maxLength'> {
  text: string;
  onChangeText: (text: string) => void;
}

/**
 * On iOS, writing a value back while the user types can break Japanese composition. So the native
 * input keeps its own text, and is made anew whenever that text would be wrong.
 */
export function Input({ text, onChangeText, style, ...props }: InputProps) {
  const colors = useColors();
  const scheme = useColorScheme();
  const { fontScale } = useWindowDimensions();
  const [typed, setTyped] = useState(text);
  const [made, setMade] = useState({ count: 0, text, scheme, fontScale });

  const wasSetFromOutside = text !== typed;
  // React Native puts the initial text back when an input's colour or size changes.
  const wasRestyled = scheme !== made.scheme || fontScale !== made.fontScale;
  if (wasSetFromOutside || wasRestyled) {
    setTyped(text);
    setMade({ count: made.count + 1, text, scheme, fontScale });
  }

  return (
    <TextInput
      key={made.count}
      defaultValue={made.text}
      onChangeText={(next) => {
        setTyped(next);
        onChangeText(next);
      }}
      autoCorrect={false}
      placeholderTextColor={colors.muted}
      style={[{ color: colors.text, fontSize: textStyles.body.fontSize }, style]}
      {...props}
    />
  );
}
