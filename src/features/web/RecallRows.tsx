import type { Item } from '../../domain/item/item';
import { RECALL_URL, recallSearchUrl } from '../../domain/links';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Divider } from '../../ui/Card';
import { WebRow } from './WebRow';

/** A search for this model's recalls, where there is a model, and the agency's own site. */
export function RecallRows({ item }: { item: Item }) {
  const { detail } = useText();
  const catalog = useCatalog();
  return (
    <>
      {item.model !== null && (
        <>
          <WebRow
            icon="shield-search"
            label={detail.searchRecalls(item.model)}
            detail={detail.recallsHint}
            url={recallSearchUrl(item, catalog)}
          />
          <Divider />
        </>
      )}
      <WebRow
        icon="shield-alert-outline"
        label={detail.recalls}
        detail={detail.recallsPublisher}
        url={RECALL_URL}
      />
    </>
  );
}
