import { useText } from '../../text/TextProvider';
import { EmptyState } from '../../ui/EmptyState';
import { Page } from '../../ui/Page';
import { Progress } from '../../ui/Progress';
import { Footer } from '../../ui/Screen';
import { PictureButtons, PictureProblem } from '../picture/PictureButtons';
import { PrivacyLine } from './PrivacyLine';
import { Review, type ConfirmedLabel } from './Review';
import type { useScan } from './useScan';

interface Props {
  scan: ReturnType<typeof useScan>;
  /** The kind, where the form already has one. */
  kindId: string | null;
  onConfirm: (label: ConfirmedLabel) => void;
}

export function ScanFlow({
  scan: { reading, picker, markEdited, retake },
  kindId,
  onConfirm,
}: Props) {
  const text = useText();
  if (reading)
    return (
      <Review
        reading={reading}
        initialKindId={kindId}
        onEdit={markEdited}
        onRetake={retake}
        onConfirm={onConfirm}
      />
    );
  return (
    <>
      <Page>
        <PictureProblem picker={picker} />
        <EmptyState icon="line-scan" title={text.scan.introTitle} hint={text.scan.whereToLook} />
        <PrivacyLine />
      </Page>
      <Footer>
        {picker.busy && <Progress label={text.scan.reading} />}
        <PictureButtons picker={picker} cameraLook="primary" />
      </Footer>
    </>
  );
}
