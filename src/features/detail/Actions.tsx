import { useState } from 'react';
import type { Item } from '../../domain/item/item';
import { DISPOSAL_URLS, manualSearchUrl, RECALL_URL } from '../../domain/links';
import { isReplaced } from '../../domain/plan/history';
import { useCatalog } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { RowsCard } from '../../ui/Card';
import { Row } from '../../ui/Row';
import { ReplaceSheet } from '../history/ReplaceSheet';
import { openAdd } from '../item/navigation';
import { useOpenPage } from '../item/useOpenPage';

export function Actions({ item }: { item: Item }) {
  const { detail, history } = useText();
  const catalog = useCatalog();
  const openPage = useOpenPage();
  const [replacing, setReplacing] = useState(false);
  const { disposal } = catalog.kind(item.kindId);

  return (
    <>
      <RowsCard>
        <Row
          external
          icon="book-open-outline"
          label={detail.searchManual}
          detail={item.model === null ? detail.needsModel : undefined}
          disabled={item.model === null}
          onPress={() => openPage(manualSearchUrl(item, catalog))}
        />
        {!isReplaced(item) && (
          <Row
            icon="swap-horizontal"
            label={history.replacedIt}
            onPress={() => setReplacing(true)}
          />
        )}
        <Row
          icon="content-copy"
          label={detail.duplicate}
          onPress={() => openAdd({ duplicateOf: item.id })}
        />
      </RowsCard>

      <RowsCard>
        <Row
          external
          icon="shield-alert-outline"
          label={detail.recalls}
          detail={detail.recallsPublisher}
          onPress={() => openPage(RECALL_URL)}
        />
        {disposal && (
          <Row
            external
            icon="recycle"
            label={detail.disposal}
            detail={detail.disposalSchemes[disposal]}
            onPress={() => openPage(DISPOSAL_URLS[disposal])}
          />
        )}
      </RowsCard>

      {replacing && <ReplaceSheet item={item} onClose={() => setReplacing(false)} />}
    </>
  );
}
