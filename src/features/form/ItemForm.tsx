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
import { Page } from '../../ui/Page';
import { Progress } from '../../ui/Progress';
import { Footer } from '../../ui/Screen';
import { showToast } from '../../ui/toasts';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useTask } from '../../ui/useTask';
import { detailRoute, type FocusField } from '../item/navigation';
import { usePicture } from '../picture/usePicture';
import { BarFields } from './BarFields';
import { BasicFields } from './BasicFields';
import { DeleteButton } from './DeleteButton';
import { NamingFields } from './NamingFields';
import { PhotoField } from './PhotoField';
import { RecordFields } from './RecordFields';
import { useDraft } from './useDraft';
import { useSectionScroll } from './useSectionScroll';

const MAX_PHOTO_SIDE = 1280;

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
  const picker = usePicture(MAX_PHOTO_SIDE, (picked) => setPhoto({ picked }));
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

    if (item) {
      await inventory.update(item, form.details, photo);
      finish(() => router.dismissTo(detailRoute(item.id)));
    } else {
      const id = await inventory.add(form.details, photo);
      finish(() => router.replace(detailRoute(id)));
    }
    showToast(text.form.saved);
  }

  function finish(leave: () => void) {
    finished.current = true;
    leave();
  }

  return (
    <>
      <Page scrollRef={scrollRef}>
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
          <PhotoField
            storedPhoto={item?.photoUri ?? null}
            choice={photo}
            picker={picker}
            onRemove={() => setPhoto('removed')}
          />
        </Card>
        <Card onLayout={(event) => onSectionLayout('records', event)}>
          <RecordFields form={form} />
        </Card>
        {item && <DeleteButton item={item} onDeleted={() => finish(() => router.dismissAll())} />}
      </Page>
      <Footer>
        <Notice message={task.failure} />
        {picker.busy && <Progress label={text.picture.preparing} />}
        <Button
          label={text.common.save}
          disabled={picker.busy}
          onPress={() => task.run(text.form.saveFailed, save)}
        />
      </Footer>
    </>
  );
}
