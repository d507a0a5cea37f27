import { StyleSheet, View } from 'react-native';
import { ageIn, type Item } from '../../domain/item/item';
import { partsPeriodSearchUrl } from '../../domain/links';
import { elapsedYears, type Bar } from '../../domain/timing/bar';
import { BAR_NAMES, type BarName, type Timed } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { RowsCard } from '../../ui/Card';
import { Fold } from '../../ui/Fold';
import { Link } from '../../ui/Link';
import { Row } from '../../ui/Row';
import { Heading, Hint, Text } from '../../ui/Text';
import { layout, space } from '../../ui/theme';
import { BarMeter } from '../item/BarMeter';
import { STATUS_LOOKS } from '../item/looks';
import { StatusText } from '../item/StatusText';
import { openEdit } from '../navigation';
import { SourceLink } from '../sources/SourceLink';
import { WebRow } from '../web/WebRow';

export function BarsCard({ timed }: { timed: Timed }) {
  return (
    <RowsCard>
      {BAR_NAMES.map((name) => {
        const bar = timed[name];
        return (
          <View key={name} style={styles.section}>
            {bar ? (
              <FullBar item={timed.item} name={name} bar={bar} />
            ) : (
              <NoFigure item={timed.item} name={name} />
            )}
          </View>
        );
      })}
    </RowsCard>
  );
}

function FullBar({ item, name, bar }: { item: Item; name: BarName; bar: Bar }) {
  const text = useText();
  const wording = useWording();
  const elapsed = elapsedYears(bar, useCurrentYear());
  const { years, source, note } = bar.figure;

  return (
    <>
      <View style={layout.tightStack}>
        <View style={layout.spread}>
          <Heading variant="bodyStrong">{text.bar.title[name]}</Heading>
          <StatusText status={bar.status} label={text.status[bar.status]} />
        </View>
        <View style={layout.spread}>
          <Text variant="title" color={STATUS_LOOKS[bar.status].ink}>
            {wording.remaining(bar)}
          </Text>
          <Hint>{wording.end(bar, name)}</Hint>
        </View>
        <BarMeter bar={bar} height={10} />
        <View style={layout.spread}>
          <Hint>{text.bar.countedFrom[bar.basis]}</Hint>
          <Hint>
            {elapsed > years ? text.bar.outlived(elapsed, years) : text.bar.elapsed(elapsed, years)}
          </Hint>
        </View>
        {name === 'parts' && bar.status === 'past' && (
          <Text variant="detail">{text.detail.partsPast}</Text>
        )}
      </View>

      {name === 'parts' && bar.basis === 'purchase' && (
        <>
          <Hint>{text.detail.countedFromPurchase}</Hint>
          <Link
            icon="pencil-outline"
            label={text.detail.addMfgYear}
            onPress={() => openEdit(item.id)}
          />
        </>
      )}
      {source ? (
        <Fold label={wording.sourceLabel(source)}>
          <SourceLink source={source} label={source.title} />
          {note && <Text variant="detail">{text.catalog.note(note)}</Text>}
        </Fold>
      ) : (
        <Link
          icon="pencil-outline"
          label={wording.sourceLabel(null)}
          onPress={() => editYears(item, name)}
        />
      )}
    </>
  );
}

/** Stands in a missing bar's place, and helps the user to a figure of their own. */
function NoFigure({ item, name }: { item: Item; name: BarName }) {
  const text = useText();
  const catalog = useCatalog();
  const currentYear = useCurrentYear();

  return (
    <>
      <View style={layout.spread}>
        <Heading variant="bodyStrong">{text.bar.title[name]}</Heading>
        {name === 'use' && <Hint>{text.bar.age(ageIn(currentYear, item))}</Hint>}
      </View>
      <Row
        icon="pencil-outline"
        label={text.bar.noFigureInvitation}
        detail={text.bar.makerMayHaveOne}
        onPress={() => editYears(item, name)}
      />
      {name === 'parts' && (
        <WebRow
          icon="magnify"
          label={text.detail.searchPartsPeriod}
          detail={text.detail.partsHint}
          url={partsPeriodSearchUrl(item, catalog)}
        />
      )}
    </>
  );
}

const editYears = ({ id }: Item, name: BarName) =>
  openEdit(id, { focus: name === 'use' ? 'customUseYears' : 'customPartsYears' });

const styles = StyleSheet.create({ section: { paddingTop: space.m } });
