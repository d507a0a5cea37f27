import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';
import { deleteDataSetAside, hasDataSetAside } from '../../storage/setAside';
import { deleteUndoCopies, listUndoCopies, type UndoCopy } from '../../storage/undoCopies';

/** The copies that the app itself keeps: one from before each import, and any damaged data. */
export function useKeptCopies() {
  const { files, logError } = useServices();
  const [copies, setCopies] = useState<UndoCopy[]>([]);
  const [hasSetAside, setHasSetAside] = useState(false);

  useEffect(() => {
    listUndoCopies(files).then(setCopies, logError);
    hasDataSetAside(files).then(setHasSetAside, logError);
  }, [files, logError]);

  async function deleteAll() {
    await deleteUndoCopies(files);
    setCopies([]);
    await deleteDataSetAside(files);
    setHasSetAside(false);
  }

  return { copies, hasSetAside, deleteAll };
}
