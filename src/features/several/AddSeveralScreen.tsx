import { router, Stack } from 'expo-router';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { ROOMS, USUAL_KINDS } from '../../catalog/usualKinds';
import { draftChecker, draftOf } from '../../domain/item/draft';
import { useCurrentYear } from '../../services/Clock';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Card, RowsCard } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Row } from '../../ui/Row';
import { Footer, Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Segments } from '../../ui/Segments';
import { Text } from '../../ui/Text';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useTask } from '../../ui/useTask';
import { useChosenPlace } from '../filter/FilterProvider';
import { useAnnounceSaved } from '../filter/useAnnounceSaved';
import { KindSheet, type PickedKind } from '../pickers/KindPicker';
import { PlaceField } from '../pickers/PlaceField';
import { KindAges } from './KindAges';
import { useTally, type KindTally } from './useTally';

const SETS = ['home', 'commercial'] as const;

/** A whole home in one go: one tap for each thing, and one Save. */
export function AddSeveralScreen() {
  const text = useText();
  const inventory = useInventory();
  const announceSaved = useAnnounceSaved();
  const currentYear = useCurrentYear();
  const task = useTask();
  const tally = useTally();
  const [set, setSet] = useState<(typeof SETS)[number]>('home');
  const [typedPlace, setTypedPlace] = useState(useChosenPlace() ?? '');
  const finished = useRef(false);
  useLeaveGuard(tally.owned.length > 0, finished);

  async function save() {
    if (finished.current) return;
    const check = draftChecker(inventory.catalog.kindIds, currentYear);
    const checked = tally.owned.map((own) => check(draftOf({ ...own, place: typedPlace })));
    // The place is all that is typed here.
    if (checked.some(({ problems }) => problems.length > 0))
      return task.fail(text.common.labelled(text.fields.place, text.form.problems.place));

    const items = await inventory.addAll(checked.map(({ details }) => details));
    finished.current = true;
    announceSaved(items, text.several.added(items.length));
    router.dismissTo('/');
  }

  return (
    <Screen>
      <Stack.Screen options={{ title: text.several.title }} />
      <Page>
        <Text>{text.several.hint}</Text>
        <RowsCard>
          <Row
            icon="table-arrow-down"
            label={text.lists.entry}
            onPress={() => router.replace('/bring-list')}
          />
        </RowsCard>
        <Segments values={SETS} labels={text.several.sets} selected={set} onSelect={setSet} />
        {ROOMS[set].map((room) => (
          <View key={room}>
            <SectionTitle>{text.several.rooms[room]}</SectionTitle>
            <RowsCard>
              {USUAL_KINDS[room].map((kindId) => (
                <KindAges key={kindId} picked={{ kindId }} tally={tally} />
              ))}
            </RowsCard>
          </View>
        ))}
        <OtherKinds tally={tally} />
        <Card>
          <PlaceField
            label={text.several.placeForAll}
            text={typedPlace}
            onChangeText={setTypedPlace}
          />
        </Card>
      </Page>
      <Footer>
        <Notice message={task.failure} />
        <Button
          label={text.several.add(tally.owned.length)}
          disabled={tally.owned.length === 0}
          onPress={() => task.run(text.form.saveFailed, save)}
        />
      </Footer>
    </Screen>
  );
}

function OtherKinds({ tally }: { tally: KindTally }) {
  const { several } = useText();
  const [found, setFound] = useState<PickedKind[]>([]);
  const [searching, setSearching] = useState(false);
  return (
    <>
      <RowsCard>
        {found.map((picked, index) => (
          <KindAges key={index} picked={picked} tally={tally} />
        ))}
        <Row icon="magnify" label={several.findAnother} onPress={() => setSearching(true)} />
      </RowsCard>
      {searching && (
        <KindSheet
          onPick={(picked) => setFound([...found, picked])}
          onClose={() => setSearching(false)}
        />
      )}
    </>
  );
}
