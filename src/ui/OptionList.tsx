import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider } from './Card';
import type { IconName } from './Icon';
import { List } from './List';
import { Row } from './Row';
import { SectionTitle } from './SectionTitle';
import { layout } from './theme';

export interface Option {
  id: string;
  label: string;
  icon?: IconName;
  detail?: string;
}

interface Props {
  sections: { title: string; options: Option[] }[];
  /** Each new search shows its results from the top. */
  query: string;
  header?: ReactNode;
  whenEmpty: ReactNode;
  onPick: (id: string) => void;
}

export function OptionList({ sections, query, header, whenEmpty, onPick }: Props) {
  const titlesAndOptions = sections.flatMap(({ title, options }) =>
    options.length > 0 ? [title, ...options] : [],
  );

  return (
    <List
      key={query}
      data={titlesAndOptions}
      keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.id)}
      getItemType={(entry) => typeof entry}
      ListHeaderComponent={<>{header}</>}
      ListEmptyComponent={<View style={layout.stack}>{whenEmpty}</View>}
      renderItem={({ item: entry }) =>
        typeof entry === 'string' ? (
          <SectionTitle>{entry}</SectionTitle>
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
