import { StyleSheet, View } from 'react-native';
import { useText } from '../text/TextProvider';
import { Divider } from './Card';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';
import { List } from './List';
import { Row } from './Row';
import { Heading } from './Text';
import { space } from './theme';

export interface Option {
  id: string;
  label: string;
  icon?: IconName;
  detail?: string;
}

interface Props {
  sections: { title: string; options: Option[] }[];
  noMatchesHint: string;
  onPick: (id: string) => void;
}

export function OptionList({ sections, noMatchesHint, onPick }: Props) {
  const text = useText();
  const titlesAndOptions = sections.flatMap(({ title, options }) =>
    options.length > 0 ? [title, ...options] : [],
  );

  return (
    <List
      data={titlesAndOptions}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      ListEmptyComponent={
        <EmptyState icon="magnify" title={text.common.noMatches} hint={noMatchesHint} />
      }
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <Heading variant="detailStrong" color="muted" style={styles.title}>
            {entry}
          </Heading>
        ) : (
          <View>
            <Row
              label={entry.label}
              icon={entry.icon}
              detail={entry.detail}
              onPress={() => onPick(entry.id)}
            />
            <Divider />
          </View>
        )
      }
    />
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.l } });
