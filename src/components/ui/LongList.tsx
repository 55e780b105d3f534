import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { Fragment, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useContentPadding } from './Screen';

/** No list's items are shorter than this on average, so a screenful of them always scrolls. */
const LEAST_ITEM_HEIGHT = 54;
const KEEP_OFFSET = { disabled: true };

interface Props<Item> {
  items: readonly Item[];
  keyOf(item: Item, index: number): string;
  /** Only items of one kind are recycled into each other. */
  kindOf?(item: Item): string;
  render(item: Item, index: number): ReactElement;
  /** The list starts again from its top when this changes. */
  topMark?: string;
  /** Scrolls with the list, above it. */
  children: ReactNode;
  testID?: string;
}

/**
 * A list that opens as fast with thousands of items as with ten. The first screenful is drawn
 * plainly, in reading order and with nothing to measure; the rest is recycled, and is not even
 * laid out until the rower scrolls.
 */
export function LongList<Item extends object>({
  items,
  keyOf,
  kindOf,
  render,
  topMark,
  children,
  testID,
}: Props<Item>) {
  const list = useRef<FlashListRef<Item | null>>(null);
  const screenful = Math.ceil(useWindowDimensions().height / LEAST_ITEM_HEIGHT);
  const padding = useContentPadding();
  useScrollToTop(list);

  // FlashList can crash when its data gets shorter. So its length only grows, with blanks for
  // what was deleted, and starting again takes a new list.
  const [laid, setLaid] = useState({ topMark, length: 0, generation: 0 });
  if (laid.topMark !== topMark)
    setLaid({ topMark, length: 0, generation: laid.generation + Math.sign(laid.length) });
  else if (laid.length > 0 && laid.length < items.length)
    setLaid({ ...laid, length: items.length });
  const rest = Array.from(
    { length: laid.length - screenful },
    (_, index) => items[screenful + index] ?? null,
  );

  return (
    <FlashList
      key={laid.generation}
      ref={list}
      data={rest}
      keyExtractor={(item, index) => (item ? keyOf(item, screenful + index) : `blank ${index}`)}
      getItemType={(item) => (item ? kindOf?.(item) : 'blank')}
      renderItem={({ item, index }) => item && render(item, screenful + index)}
      onScroll={() => laid.length === 0 && setLaid({ ...laid, length: items.length })}
      contentContainerStyle={padding}
      maintainVisibleContentPosition={KEEP_OFFSET}
      keyboardShouldPersistTaps="handled"
      testID={testID}
      ListHeaderComponent={
        <>
          {children}
          {items.slice(0, screenful).map((item, index) => (
            <Fragment key={keyOf(item, index)}>{render(item, index)}</Fragment>
          ))}
        </>
      }
    />
  );
}
