import { Children, type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import PagerView from "react-native-pager-view";
import { useReducedMotion } from "../../ui/useReducedMotion";

export type PagerProps = { page: number; onPage: (page: number) => void; children: ReactNode };

export function Pager({ page, onPage, children }: PagerProps): ReactElement {
  const pager = useRef<PagerView>(null);
  const [initialPage] = useState(page);
  const shown = useRef(page);
  const reducedMotion = useReducedMotion();

  useEffect(() => {
    if (page === shown.current) return;
    shown.current = page;
    if (reducedMotion) pager.current?.setPageWithoutAnimation(page);
    else pager.current?.setPage(page);
  }, [page, reducedMotion]);

  return (
    <PagerView
      ref={pager}
      initialPage={initialPage}
      onPageSelected={({ nativeEvent: { position } }) => {
        if (position === shown.current) return;
        shown.current = position;
        onPage(position);
      }}
      style={styles.pager}
    >
      {Children.map(children, (child, place) => (
        <View collapsable={false} aria-hidden={place !== page}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.page}>
            {child}
          </ScrollView>
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { flexGrow: 1 },
});
