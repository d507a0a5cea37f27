import { Stack } from 'expo-router';
import { View } from 'react-native';
import { ageIn } from '../../domain/item/item';
import type { ReplacedItem } from '../../domain/plan/history';
import { useText } from '../../text/TextProvider';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { Hint, Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { PlaceLine } from '../filter/PlaceLine';
import { ItemCard } from '../item/ItemCard';
import { useHistory } from './useHistory';

export function HistoryScreen() {
  const { history } = useText();
  const replaced = useHistory();

  return (
    <Screen>
      <Stack.Screen options={{ title: history.title }} />
      <List
        data={replaced}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => <HistoryCard item={item} />}
        ListHeaderComponent={PlaceLine}
        ListEmptyComponent={
          <EmptyState icon="history" title={history.emptyTitle} hint={history.emptyHint} />
        }
      />
    </Screen>
  );
}

function HistoryCard({ item }: { item: ReplacedItem }) {
  const { history } = useText();
  const replacedIn = history.replacedIn(item.replacedYear);
  const lasted = history.lasted(ageIn(item.replacedYear, item));
  return (
    <ItemCard item={item} spoken={[replacedIn, lasted]}>
      <View style={layout.spread}>
        <Hint>{replacedIn}</Hint>
        <Text variant="detailStrong" color="accent">
          {lasted}
        </Text>
      </View>
    </ItemCard>
  );
}
