import { draftOf } from '../../domain/item/draft';
import type { ItemDetails } from '../../domain/item/item';
import { useText } from '../../text/TextProvider';
import { Button } from '../../ui/Button';
import { Page } from '../../ui/Page';
import { Footer } from '../../ui/Screen';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { FormSections } from '../form/FormSections';
import { useDraft } from '../form/useDraft';
import { useSectionScroll } from '../form/useSectionScroll';

interface Props {
  original: string;
  details: ItemDetails;
  onDone: (details: ItemDetails) => void;
  onClose: () => void;
}

/** The form's own fields, over one line of a list. Nothing is stored yet. */
export function CorrectionSheet({ original, details, onDone, onClose }: Props) {
  const { lists, common } = useText();
  const start = draftOf(details);
  const form = useDraft({ start, draft: start });
  const { scrollRef, reveal, onSectionLayout } = useSectionScroll(undefined);

  function finish() {
    form.showErrors();
    if (form.problems.length > 0) return reveal(form.problems);
    onDone(form.details);
    onClose();
  }

  return (
    <Sheet title={lists.correct} onClose={onClose} hasChanges={form.isChanged}>
      <Page scrollRef={scrollRef}>
        <Text selectable>{original}</Text>
        <FormSections form={form} onSectionLayout={onSectionLayout} />
      </Page>
      <Footer>
        <Button label={common.done} onPress={finish} />
      </Footer>
    </Sheet>
  );
}
