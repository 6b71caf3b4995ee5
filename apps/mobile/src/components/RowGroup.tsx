import { Children, Fragment, isValidElement, type ReactNode } from "react";
import { View } from "react-native";
import { Divider } from "./Divider";

/** Puts a hairline between its children. */
export function RowGroup({ children }: { children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
