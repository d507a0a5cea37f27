import { router } from 'expo-router';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { Draft } from '../../domain/item/draft';
import type { Item } from '../../domain/item/item';
import type { PhotoChoice } from '../../storage/createInventory';
import { useInventory } from '../../storage/InventoryProvider';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Footer, Page } from '../../ui/Screen';
import { showToast } from '../../ui/toasts';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useTask } from '../../ui/useTask';
import { detailRoute, type FocusField } from '../item/navigation';
import { BarFields } from './BarFields';
import { BasicFields } from './BasicFields';
import { DeleteButton } from './DeleteButton';
import { NamingFields } from './NamingFields';
import { PhotoField } from './PhotoField';
import { RecordFields } from './RecordFields';
import { useDraft } from './useDraft';
import { useSectionScroll } from './useSectionScroll';

interface Props {
  start: Draft;
  /** Null while adding. */
  item: Item | null;
  focus?: FocusField;
  /** True when `start` holds the user's own work, such as a scanned label. */
  startsUnsaved?: boolean;
}

export function ItemForm({ start, item, focus, startsUnsaved = false }: Props) {
  const text = useText();
  const inventory = useInventory();
  const task = useTask();
  const form = useDraft(start, focus);
  const [photo, setPhoto] = useState<PhotoChoice>('unchanged');
  const { scrollRef, reveal, onSectionLayout } = useSectionScroll(focus);
  // The form can still be tapped while it slides away.
  const finished = useRef(false);
  useLeaveGuard(startsUnsaved || form.isChanged || photo !== 'unchanged', finished);

  async function save() {
    if (finished.current) return;
    Keyboard.dismiss();

    const [firstProblem] = form.problems;
    if (firstProblem) {
      form.showErrors();
      reveal(firstProblem);
      return;
    }

    if (item) await inventory.update(item, form.details, photo);
    const id = item ? item.id : await inventory.add(form.details, photo);

    finished.current = true;
    showToast(text.form.saved);
    if (item) router.dismissTo(detailRoute(id));
    else router.replace(detailRoute(id));
  }

  function leaveDeleted() {
    finished.current = true;
    router.dismissAll();
  }

  return (
    <>
      <Page ref={scrollRef}>
        <Card onLayout={(event) => onSectionLayout('basics', event)}>
          <BasicFields form={form} />
        </Card>
        <Card onLayout={(event) => onSectionLayout('bars', event)}>
          <BarFields form={form} />
        </Card>
        <Card onLayout={(event) => onSectionLayout('naming', event)}>
          <NamingFields form={form} />
        </Card>
        <Card>
          <PhotoField storedPhoto={item?.photoUri ?? null} choice={photo} onChange={setPhoto} />
        </Card>
        <Card onLayout={(event) => onSectionLayout('records', event)}>
          <RecordFields form={form} />
        </Card>
        {item && <DeleteButton item={item} onDeleted={leaveDeleted} />}
      </Page>
      <Footer>
        <Notice message={task.failure} />
        <Button label={text.common.save} onPress={() => task.run(text.form.saveFailed, save)} />
      </Footer>
    </>
  );
}
