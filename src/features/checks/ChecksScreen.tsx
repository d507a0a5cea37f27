import { Stack } from 'expo-router';
import { useMemo, useState } from 'react';
import type { Machine } from '../../domain/checks/checksDue';
import { lastCheckDay } from '../../domain/checks/signs';
import { useToday } from '../../services/Clock';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { CardSlice } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { List } from '../../ui/List';
import { Screen } from '../../ui/Screen';
import { SectionTitle } from '../../ui/SectionTitle';
import { Heading, Hint } from '../../ui/Text';
import { PlaceLine } from '../filter/PlaceLine';
import { PrintButton } from '../shell/TabTitle';
import { AgeingCard, FlaggedCard } from './AgeingCards';
import { checkRows, keyOfCheckRow, type CheckRow } from './checkRows';
import { MachineRow, ShopFoot } from './ShopRows';
import { useChecksDue } from './useChecksDue';

export function ChecksScreen() {
  const { checks } = useText();
  const wording = useWording();
  const today = useToday();
  const due = useChecksDue();
  const rows = useMemo(() => checkRows(due), [due]);
  const [unticked, setUnticked] = useState<Record<string, boolean>>({});
  // A whole shop is checked in one round, so every machine starts ticked, due or not.
  const isTicked = ({ item }: Machine) => !unticked[item.id] && lastCheckDay(item) !== today;

  function renderRow(row: CheckRow) {
    switch (row.type) {
      case 'section':
        return <SectionTitle>{checks.sections[row.section]}</SectionTitle>;
      case 'flagged':
        return <FlaggedCard item={row.item} />;
      case 'ageing':
        return <AgeingCard item={row.item} check={row.check} isDue={row.isDue} />;
      case 'shopHead':
        return (
          <CardSlice part="top">
            <Heading variant="bodyStrong">{wording.place(row.place)}</Heading>
          </CardSlice>
        );
      case 'machine':
        return (
          <MachineRow
            machine={row}
            ticked={isTicked(row)}
            onChange={(ticked) => setUnticked({ ...unticked, [row.item.id]: !ticked })}
          />
        );
      case 'shopFoot':
        return (
          <ShopFoot kindId={row.machines[0].item.kindId} ticked={row.machines.filter(isTicked)} />
        );
    }
  }

  return (
    <Screen>
      <Stack.Screen options={{ title: checks.title, headerRight: () => <PrintButton /> }} />
      <List
        data={rows}
        keyExtractor={keyOfCheckRow}
        getItemType={(row) => row.type}
        renderItem={({ item: row }) => renderRow(row)}
        ListHeaderComponent={
          <>
            <PlaceLine />
            {due.countElsewhere > 0 && <Hint>{checks.elsewhere(due.countElsewhere)}</Hint>}
          </>
        }
        ListEmptyComponent={
          <EmptyState
            icon="clipboard-check-outline"
            title={checks.emptyTitle}
            hint={checks.emptyHint}
          />
        }
        ListFooterComponent={due.machines.length > 0 ? <Hint>{checks.refrigerantLaw}</Hint> : null}
      />
    </Screen>
  );
}
