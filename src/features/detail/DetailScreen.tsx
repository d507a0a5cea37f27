import { Stack, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import type { Item } from '../../domain/item/item';
import { isReplaced } from '../../domain/plan/history';
import { timeItem } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog, useItem } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { TextButton } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { Heading, Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { SignsCard } from '../checks/SignsCard';
import { ReplacedCard } from '../history/ReplacedCard';
import { ItemPicture } from '../item/ItemPicture';
import { openEdit } from '../navigation';
import { PapersCard } from '../papers/PapersCard';
import { RecordsCard } from '../records/RecordsCard';
import { MissingScreen } from '../shell/MissingScreen';
import { BarsCard } from './BarsCard';
import { Links } from './Links';
import { Outlook } from './Outlook';
import { OwnFacts } from './OwnFacts';

export function DetailScreen() {
  const text = useText();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  if (!item) return <MissingScreen />;

  const timed = timeItem(item, catalog, currentYear);
  return (
    <Screen>
      <Stack.Screen
        options={{
          headerRight: () => (
            <TextButton label={text.detail.edit} onPress={() => openEdit(item.id)} />
          ),
        }}
      />
      <Page>
        <Identity item={item} />
        {isReplaced(item) ? (
          <ReplacedCard item={item} />
        ) : (
          <>
            <Outlook timed={timed} />
            <BarsCard timed={timed} />
            <SignsCard item={item} />
          </>
        )}
        <RecordsCard item={item} />
        <PapersCard item={item} />
        <OwnFacts item={item} />
        <Links item={item} />
        <Hint>{text.settings.disclaimer}</Hint>
      </Page>
    </Screen>
  );
}

function Identity({ item }: { item: Item }) {
  const wording = useWording();
  const facts = wording.facts(item, item.model, item.place);
  return (
    <View style={layout.row}>
      <ItemPicture item={item} size={60} />
      <View style={layout.fill}>
        <Heading variant="title">{wording.title(item)}</Heading>
        {facts.length > 0 && <Hint selectable>{dotted(facts)}</Hint>}
        <Hint>{dotted(wording.bothYears(item))}</Hint>
      </View>
    </View>
  );
}
