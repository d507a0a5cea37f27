import { View } from 'react-native';
import { firstYearOfUse, type ItemDetails } from '../../domain/item/item';
import { timeItem } from '../../domain/timing/timing';
import { useCurrentYear } from '../../services/Clock';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { MiniBars } from '../item/MiniBars';

/** The bars as the form now stands. */
export function BarsPreview({ details }: { details: ItemDetails }) {
  const text = useText();
  const wording = useWording();
  const timed = timeItem(details, useCatalog(), useCurrentYear());
  if (firstYearOfUse(details) === null) return null;

  return (
    <View accessible aria-label={text.common.sentence(wording.spokenBars(timed))}>
      <MiniBars timed={timed} />
    </View>
  );
}
