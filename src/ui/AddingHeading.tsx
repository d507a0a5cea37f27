import { View } from 'react-native';
import { useText } from '../text/TextProvider';
import { Link } from './Link';
import { Heading } from './Text';
import { layout } from './theme';

interface Props {
  title: string;
  /** What a screen reader says for Add. */
  addLabel: string;
  onAdd: () => void;
}

/** A card's heading with Add beside it. An empty section is this one row. */
export function AddingHeading({ title, addLabel, onAdd }: Props) {
  const { common } = useText();
  return (
    <View style={layout.spread}>
      <Heading variant="bodyStrong">{title}</Heading>
      <Link icon="plus" label={common.add} spoken={addLabel} onPress={onAdd} />
    </View>
  );
}
