import { useState } from 'react';
import { shallow } from 'zustand/shallow';

/** Returns the same array for as long as each element is shallowly equal, so that it can key a memo. */
export function useStableList<Item>(list: readonly Item[]): readonly Item[] {
  const [stableList, setStableList] = useState(list);
  const isEqual =
    list.length === stableList.length &&
    list.every((item, index) => shallow(item, stableList[index]));
  if (isEqual) return stableList;
  setStableList(list);
  return list;
}
