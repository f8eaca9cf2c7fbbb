import type { ReactElement } from 'react';

import { BANKS } from '../domain/banks';
import { OptionList } from './OptionList';
import { Monogram } from './Tile';

interface BankListProps {
  bankId: string | null;
  onSelectBank: (bankId: string) => void;
}

export function BankList({ bankId, onSelectBank }: BankListProps): ReactElement {
  const options = BANKS.map(({ id, name }) => ({
    value: id,
    title: name,
    leading: <Monogram name={name} size={26} />,
  }));
  return <OptionList options={options} selectedValues={[bankId]} onSelect={onSelectBank} />;
}
