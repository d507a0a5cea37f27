import type { Item } from '../../domain/item/item';
import { DISPOSAL_URLS, manualSearchUrl } from '../../domain/links';
import { useCatalog, useItem } from '../../storage/InventoryProvider';
import { dotted } from '../../text/facts';
import { useText } from '../../text/TextProvider';
import { useWording } from '../../text/useWording';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { openAdd, openDetail } from '../navigation';
import { RecallRows } from '../web/RecallRows';
import { WebRow } from '../web/WebRow';

export function Links({ item }: { item: Item }) {
  const { detail, history } = useText();
  const wording = useWording();
  const catalog = useCatalog();
  const predecessor = useItem(item.predecessorId);
  const { disposal } = catalog.kind(item.kindId);

  return (
    <RowsCard>
      <WebRow
        icon="book-open-outline"
        label={detail.searchManual}
        detail={item.model === null ? detail.needsModel : null}
        disabled={item.model === null}
        url={manualSearchUrl(item, catalog)}
      />
      <RecallRows item={item} />
      {disposal && (
        <WebRow
          icon="recycle"
          label={detail.disposal}
          detail={detail.disposalSchemes[disposal]}
          url={DISPOSAL_URLS[disposal]}
        />
      )}
      {predecessor && (
        <Row
          icon="history"
          label={history.predecessor}
          detail={dotted([wording.title(predecessor), wording.firstYear(predecessor)])}
          onPress={() => openDetail(predecessor.id)}
        />
      )}
      <Row
        icon="content-copy"
        label={detail.duplicate}
        onPress={() => openAdd({ duplicateOf: item.id })}
      />
    </RowsCard>
  );
}
