import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

interface PagerProps<Item> {
  items: Item[];
  activeIndex: number;
  onActiveIndexChange: (index: number) => void;
  isScrollEnabled?: boolean;
  renderPage: (item: Item, index: number) => ReactNode;
}

/** Fills its parent with pages to swipe through. It mounts the active page and its neighbors. */
export function Pager<Item>({
  items,
  activeIndex,
  onActiveIndexChange,
  isScrollEnabled = true,
  renderPage,
}: PagerProps<Item>): ReactElement {
  const [pageSize, setPageSize] = useState({ width: 0, height: 0 });
  const scrollViewRef = useRef<ScrollView>(null);
  const scrolledPageRef = useRef({ index: activeIndex, width: 0 });

  useEffect(() => {
    if (scrolledPageRef.current.index === activeIndex) return;
    scrolledPageRef.current.index = activeIndex;
    scrollViewRef.current?.scrollTo({ x: activeIndex * pageSize.width, animated: false });
  }, [activeIndex, pageSize.width]);

  function alignActivePage(): void {
    scrolledPageRef.current = { index: activeIndex, width: pageSize.width };
    scrollViewRef.current?.scrollTo({ x: activeIndex * pageSize.width, animated: false });
  }

  function handleScroll({ contentOffset, layoutMeasurement }: NativeScrollEvent): void {
    const { index: previousIndex, width } = scrolledPageRef.current;
    // During a rotation the offset still belongs to the previous width.
    if (width === 0 || Math.abs(layoutMeasurement.width - width) > 1) return;
    const index = Math.min(items.length - 1, Math.max(0, Math.round(contentOffset.x / width)));
    scrolledPageRef.current.index = index;
    if (index !== previousIndex) onActiveIndexChange(index);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      scrollEnabled={isScrollEnabled && items.length > 1}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
      }}
      onContentSizeChange={alignActivePage}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent)}
    >
      {items.map((item, index) => (
        <View key={index} aria-hidden={index !== activeIndex} style={pageSize}>
          {Math.abs(index - activeIndex) <= 1 && renderPage(item, index)}
        </View>
      ))}
    </ScrollView>
  );
}
