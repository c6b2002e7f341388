import { useState } from 'react';

import { ListRow } from '../../../components/ListRow';
import { ClearDataDialog } from './ClearDataDialog';

export function ClearDataRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListRow label="Clear local data" onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ClearDataDialog onClose={() => setIsConfirming(false)} />
      )}
    </>
  );
}
