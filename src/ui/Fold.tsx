import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Hint, Text } from './Text';
import { layout, space } from './theme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  children: ReactNode;
  /** Opens it, as for an error inside. The user can fold it again once this is false. */
  heldOpen?: boolean;
  look?: 'link' | 'heading';
}

/** One row that unfolds what most people do not need. */
export function Fold({ label, children, heldOpen = false, look = 'link' }: Props) {
  const [open, setOpen] = useState(heldOpen);
  if (heldOpen && !open) setOpen(true);

  return (
    <View>
      <Touchable
        label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={layout.tightRow}
      >
        {look === 'link' ? (
          <Hint color="accent" style={layout.shrink}>
            {label}
          </Hint>
        ) : (
          <Text variant="bodyStrong" style={layout.fill}>
            {label}
          </Text>
        )}
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} />
      </Touchable>
      {open && <View style={[layout.stack, styles.contents]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({ contents: { paddingBottom: space.m } });
