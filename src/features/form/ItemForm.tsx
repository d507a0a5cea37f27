import { router } from 'expo-router';
import { useRef } from 'react';
import { Keyboard } from 'react-native';
import type { Draft } from '../../domain/item/draft';
import type { Item } from '../../domain/item/item';
import { useText } from '../../text/TextProvider';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Page } from '../../ui/Page';
import { Progress } from '../../ui/Progress';
import { Footer } from '../../ui/Screen';
import { useLeaveGuard } from '../../ui/useLeaveGuard';
import { useTask } from '../../ui/useTask';
import { detailRoute, type FocusField } from '../navigation';
import type { InterruptedForm } from '../picture/InterruptedWork';
import { usePicture } from '../picture/usePicture';
import { DeleteButton } from './DeleteButton';
import { FormSections } from './FormSections';
import { PhotoField } from './PhotoField';
import { ScanButton } from './ScanButton';
import { useDraft } from './useDraft';
import { useSaveItem } from './useSaveItem';
import { useSectionScroll } from './useSectionScroll';

interface Props {
  /** Null while adding. */
  itemId: string | null;
  start: Draft;
  focus?: FocusField;
  interrupted: InterruptedForm | null;
  /** Given when `start` comes from a scanned label. */
  onScanNext?: () => void;
}

export function ItemForm({ itemId, start, focus, interrupted, onScanNext }: Props) {
  const text = useText();
  const task = useTask();
  const form = useDraft(interrupted?.form ?? { start, draft: start }, focus);
  const store = useSaveItem(itemId, form);
  const inProgress = { itemId, start, draft: form.draft };
  const recovered = (purpose: 'form' | 'label') =>
    interrupted?.purpose === purpose ? interrupted.photoUri : null;
  const picker = usePicture(
    { purpose: 'form', form: inProgress },
    (photoUri) => form.change({ photoUri }),
    recovered('form'),
  );
  const { scrollRef, reveal, onSectionLayout } = useSectionScroll(focus);
  // The form can still be tapped while it slides away.
  const finished = useRef(false);
  useLeaveGuard(form.isChanged || onScanNext !== undefined, finished);

  const saveAnd = (leave: (saved: Item) => void) =>
    task.run(text.form.saveFailed, async () => {
      if (finished.current) return;
      form.showErrors();
      if (form.problems.length > 0) return reveal(form.problems);
      Keyboard.dismiss();

      const saved = await store();
      if (saved) finish(() => leave(saved));
    });

  function finish(leave: () => void) {
    finished.current = true;
    leave();
  }

  const toDetail = ({ id }: Item) =>
    itemId === null ? router.replace(detailRoute(id)) : router.back();

  return (
    <>
      <Page scrollRef={scrollRef}>
        <FormSections
          form={form}
          onSectionLayout={onSectionLayout}
          scanButton={
            <ScanButton form={form} inProgress={inProgress} recovered={recovered('label')} />
          }
          photoField={<PhotoField form={form} storedUri={start.photoUri} picker={picker} />}
        />
        {itemId !== null && (
          <DeleteButton itemId={itemId} onDeleted={() => finish(() => router.dismissAll())} />
        )}
      </Page>
      <Footer>
        <Notice message={task.failure} />
        {picker.busy && <Progress label={text.picture.preparing} />}
        <ButtonRow>
          {onScanNext && (
            <Button
              label={text.scan.saveAndNext}
              look="secondary"
              disabled={picker.busy}
              onPress={() => saveAnd(onScanNext)}
            />
          )}
          <Button
            label={text.common.save}
            disabled={picker.busy}
            onPress={() => saveAnd(toDetail)}
          />
        </ButtonRow>
      </Footer>
    </>
  );
}
