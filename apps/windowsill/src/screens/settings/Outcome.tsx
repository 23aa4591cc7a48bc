import type { ComponentProps, ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Notice } from "../../ui/Notice";
import { space } from "../../ui/theme";

type Props = Partial<ComponentProps<typeof Notice>> & { children: ReactNode };

/** Says how something went right under the row that did it, where the person is looking. */
export function Outcome({ message, children, ...notice }: Props): ReactElement {
  return (
    <>
      {children}
      {message ? (
        <View style={styles.notice}>
          <Notice {...notice} message={message} />
        </View>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, paddingTop: 0 } });
