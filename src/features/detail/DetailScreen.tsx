import { Stack, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { isReplaced } from '../../domain/plan/history';
import { BAR_NAMES, timeItem } from '../../domain/timing/timing';
import { useCatalog, useCurrentYear, useItem } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { TextButton } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Screen } from '../../ui/Screen';
import { Heading, Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { ReplacedCard } from '../history/ReplacedCard';
import { ItemPicture } from '../item/ItemPicture';
import { openEdit } from '../item/navigation';
import { useWording } from '../item/useWording';
import { dotted } from '../item/wording';
import { MissingScreen } from '../shell/MissingScreen';
import { Actions } from './Actions';
import { BarCard } from './BarCard';
import { NoFigureCard } from './NoFigureCard';
import { OwnRecords } from './OwnRecords';

export function DetailScreen() {
  const text = useText();
  const wording = useWording();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  if (!item) return <MissingScreen />;

  const timed = timeItem(item, catalog, currentYear);
  const facts = wording.facts(item, item.model, item.place);

  return (
    <Screen>
      <Stack.Screen
        options={{
          headerRight: () => <TextButton label={text.detail.edit} onPress={() => openEdit(item)} />,
        }}
      />
      <Page>
        <View style={layout.row}>
          <ItemPicture item={item} size={64} />
          <View style={layout.fill}>
            <Heading variant="title">{wording.title(item)}</Heading>
            {facts.length > 0 && <Hint selectable>{dotted(facts)}</Hint>}
          </View>
        </View>

        {isReplaced(item) ? (
          <ReplacedCard item={item} />
        ) : (
          BAR_NAMES.map((name) => {
            const bar = timed[name];
            return bar ? (
              <BarCard key={name} item={item} name={name} bar={bar} />
            ) : (
              <NoFigureCard key={name} item={item} name={name} />
            );
          })
        )}

        <OwnRecords item={item} />
        <Actions item={item} />
        <Hint>{text.settings.disclaimer}</Hint>
      </Page>
    </Screen>
  );
}
