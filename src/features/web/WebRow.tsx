import type { IconName } from '../../ui/Icon';
import { Row } from '../../ui/Row';
import { useOpenPage } from './useOpenPage';

interface Props {
  url: string;
  label: string;
  icon?: IconName;
  detail?: string | null;
  disabled?: boolean;
}

export function WebRow({ url, ...row }: Props) {
  const openPage = useOpenPage();
  return <Row external onPress={() => openPage(url)} {...row} />;
}
