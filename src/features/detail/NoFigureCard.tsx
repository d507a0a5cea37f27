import { View } from 'react-native';
import { ageIn, type Item } from '../../domain/item/item';
import { partsPeriodSearchUrl } from '../../domain/links';
import type { BarName } from '../../domain/timing/timing';
import { useCatalog, useCurrentYear } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Card, Divider } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { Heading, Hint } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { openEdit } from '../item/navigation';
import { useOpenPage } from '../item/useOpenPage';

/** Stands in a missing bar's place, and helps the user to a figure of their own. */
export function NoFigureCard({ item, name }: { item: Item; name: BarName }) {
  const text = useText();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();
  const openPage = useOpenPage();

  return (
    <Card style={layout.tightStack}>
      <View style={layout.spread}>
        <Heading>{text.bar.title[name]}</Heading>
        {name === 'use' && <Hint>{text.bar.age(ageIn(currentYear, item))}</Hint>}
      </View>
      <Row
        icon="pencil-outline"
        label={text.bar.noFigureInvitation}
        onPress={() => openEdit(item, name === 'use' ? 'customUseYears' : 'customPartsYears')}
      />
      {name === 'parts' && (
        <>
          <Divider />
          <Row
            external
            icon="magnify"
            label={text.detail.searchPartsPeriod}
            onPress={() => openPage(partsPeriodSearchUrl(item, catalog))}
          />
          <Hint>{text.detail.partsHint}</Hint>
        </>
      )}
    </Card>
  );
}
