import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useText } from '../text/TextProvider';
import { TextButton } from './Button';
import { Screen } from './Screen';
import { Heading } from './Text';
import { layout, space, useColors } from './theme';
import { useAskToDiscard } from './useLeaveGuard';

interface Props {
  title: string;
  /** Called for Cancel, a swipe down on iOS, and Android's back button. */
  onClose: () => void;
  /** Makes each of those ask first. */
  hasChanges?: boolean;
  children: ReactNode;
}

/** The platform's sheet. It is open for as long as it is mounted. */
export function Sheet({ title, onClose, hasChanges = false, children }: Props) {
  const text = useText();
  const colors = useColors();
  const askToDiscard = useAskToDiscard(hasChanges);
  const cancel = () => askToDiscard(onClose);
  return (
    <Modal animationType="slide" presentationStyle="pageSheet" onRequestClose={cancel}>
      <SafeAreaProvider>
        <SafeAreaView edges={['top']} style={[layout.fill, { backgroundColor: colors.background }]}>
          <View style={[layout.row, styles.header]}>
            <Heading style={layout.fill}>{title}</Heading>
            <TextButton label={text.common.cancel} onPress={cancel} />
          </View>
          <Screen>{children}</Screen>
        </SafeAreaView>
      </SafeAreaProvider>
    </Modal>
  );
}

const styles = StyleSheet.create({
  header: { paddingLeft: space.l, paddingRight: space.xs, paddingVertical: space.s },
});
