import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useScrollToTop } from 'expo-router';
import { Fragment, useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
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
  /** The list returns to its top when this changes. */
  topMark?: unknown;
  /** Scrolls with the list, above it. */
  children: ReactNode;
  testID?: string;
}

/**
 * A list that opens as fast with thousands of items as with ten. The first screenful is drawn
 * plainly, in reading order and with nothing to measure; the rest is recycled, and is not even
 * laid out until the rower scrolls.
 */
export function LongList<Item>({
  items,
  keyOf,
  kindOf,
  render,
  topMark,
  children,
  testID,
}: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  const [scrolled, setScrolled] = useState(false);
  const screenful = Math.ceil(useWindowDimensions().height / LEAST_ITEM_HEIGHT);
  const padding = useContentPadding();
  useScrollToTop(list);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [topMark]);

  return (
    <FlashList
      ref={list}
      data={scrolled ? items.slice(screenful) : []}
      keyExtractor={(item, index) => keyOf(item, screenful + index)}
      getItemType={kindOf}
      renderItem={({ item, index }) => render(item, screenful + index)}
      onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(true)}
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
