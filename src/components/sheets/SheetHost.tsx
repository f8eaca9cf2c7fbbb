import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Column } from '../Stack';

export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>>>(
  () => undefined,
);

/** Shows sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <Column fill aria-hidden={openSheetCount > 0} collapsable={false}>
          {children}
        </Column>
      </BottomSheetModalProvider>
    </OpenSheetCountContext>
  );
}
