import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  createContext,
  useMemo,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';

import { Column } from '../Stack';

interface SheetHostState {
  /** The height above the keyboard. Null before the first layout. */
  hostHeight: number | null;
  openSheetIds: string[];
  setOpenSheetIds: Dispatch<SetStateAction<string[]>>;
}

export const SheetHostContext = createContext<SheetHostState>({
  hostHeight: null,
  openSheetIds: [],
  setOpenSheetIds: () => undefined,
});

/** Shows sheets above `children`, and hides `children` from screen readers while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [hostHeight, setHostHeight] = useState<number | null>(null);
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const state = useMemo(
    () => ({ hostHeight, openSheetIds, setOpenSheetIds }),
    [hostHeight, openSheetIds],
  );
  return (
    <SheetHostContext value={state}>
      <BottomSheetModalProvider>
        <Column
          fill
          aria-hidden={openSheetIds.length > 0}
          collapsable={false}
          onLayout={({ nativeEvent }) => setHostHeight(nativeEvent.layout.height)}
        >
          {children}
        </Column>
      </BottomSheetModalProvider>
    </SheetHostContext>
  );
}
