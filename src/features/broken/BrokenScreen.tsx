import { router, Stack, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { openSign } from '../../domain/checks/signs';
import { checkYen } from '../../domain/item/draft';
import type { Item } from '../../domain/item/item';
import { blankRecord } from '../../domain/item/records';
import { repairDeskSearchUrl } from '../../domain/links';
import { timeItem } from '../../domain/timing/timing';
import { useCurrentYear, useToday } from '../../services/Clock';
import { useCatalog, useItem } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { Button, ButtonRow } from '../../ui/Button';
import { Card, RowsCard } from '../../ui/Card';
import { Page } from '../../ui/Page';
import { Footer, Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { ReplaceSheet } from '../history/ReplaceSheet';
import { detailRoute } from '../navigation';
import { PapersCard } from '../papers/PapersCard';
import { RecordsCard } from '../records/RecordsCard';
import { RecordSheet } from '../records/RecordSheet';
import { MissingScreen } from '../shell/MissingScreen';
import { WarrantyRow } from '../warranty/WarrantyRow';
import { RecallRows } from '../web/RecallRows';
import { WebRow } from '../web/WebRow';
import { QuoteCard } from './QuoteCard';
import { ModelNumber, PartsOutlook, ShopRow } from './RepairFacts';

/** All that bears on repairing or replacing an item, on the day that it breaks. */
export function BrokenScreen() {
  const item = useItem(useLocalSearchParams<{ id: string }>().id);
  return item ? <Broken item={item} /> : <MissingScreen />;
}

function Broken({ item }: { item: Item }) {
  const text = useText();
  const wording = useWording();
  const catalog = useCatalog();
  const today = useToday();
  const timed = timeItem(item, catalog, useCurrentYear());
  const [quote, setQuote] = useState('');
  const [sheet, setSheet] = useState<'repaired' | 'replaced' | null>(null);
  const closeSheet = () => setSheet(null);
  const toDetail = () => router.dismissTo(detailRoute(item.id));

  return (
    <Screen>
      <Stack.Screen options={{ title: text.broken.title(wording.title(item)) }} />
      <Page>
        {openSign(item) && (
          <Card ground="pastTint">
            <Text role="alert" variant="bodyStrong" color="past">
              {text.checks.stopUsing}
            </Text>
          </Card>
        )}
        <RowsCard>
          <WarrantyRow item={item} />
          <PartsOutlook bar={timed.parts} />
        </RowsCard>
        <RowsCard>
          <ModelNumber item={item} />
          <ShopRow item={item} />
          <WebRow
            icon="headset"
            label={text.broken.searchRepairDesk}
            url={repairDeskSearchUrl(item, catalog)}
          />
          <RecallRows item={item} />
        </RowsCard>
        <QuoteCard timed={timed} quote={quote} onChangeQuote={setQuote} />
        <RecordsCard item={item} only="repair" />
        <PapersCard item={item} />
      </Page>
      <Footer>
        <ButtonRow>
          <Button
            label={text.history.replacedIt}
            look="secondary"
            onPress={() => setSheet('replaced')}
          />
          <Button label={text.broken.repairedIt} onPress={() => setSheet('repaired')} />
        </ButtonRow>
      </Footer>

      {sheet === 'replaced' && (
        <ReplaceSheet item={item} onClose={closeSheet} onReplaced={toDetail} />
      )}
      {sheet === 'repaired' && (
        <RecordSheet
          itemId={item.id}
          record={{ ...blankRecord('repair', today), costYen: checkYen(quote).yen }}
          onClose={closeSheet}
          onSaved={toDetail}
        />
      )}
    </Screen>
  );
}
