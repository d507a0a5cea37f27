import { View } from 'react-native';
import type { Source } from '../../catalog/types';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Icon } from '../../ui/Icon';
import { Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useOpenPage } from '../web/useOpenPage';

export function SourceLink({ source, label }: { source: Source; label: string }) {
  const text = useText();
  const wording = useWording();
  const openPage = useOpenPage();
  const citation = wording.citation(source);
  const url = source.url ?? source.reportedAt;

  return (
    <Touchable
      role="link"
      label={text.common.sentence([label, ...citation])}
      onPress={() => url && openPage(url)}
      style={layout.row}
    >
      <View style={layout.fill}>
        <Hint color="accent">{label}</Hint>
        <Hint>{dotted(citation)}</Hint>
      </View>
      <Icon name="open-in-new" size={20} />
    </Touchable>
  );
}
