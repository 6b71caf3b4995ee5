import { Fragment, type ReactNode } from "react";
import { type CursorList, QueryView } from "@/api";
import { Button, Card, RowGroup, SkeletonList } from "@/components";

type Props<Item> = {
  list: CursorList<Item>;
  label: string;
  errorTitle: string;
  empty?: ReactNode;
  renderRow: (item: Item) => ReactNode;
};

/** A short cursor list as one card of rows. */
export function ListCard<Item extends { id: string }>({
  list,
  label,
  errorTitle,
  empty,
  renderRow,
}: Props<Item>) {
  const skeleton = (
    <Card padding="horizontal">
      <SkeletonList rowCount={2} leadingSize={40} />
    </Card>
  );

  return (
    <QueryView query={{ ...list, data: list.items }} skeleton={skeleton} errorTitle={errorTitle}>
      {(items) =>
        items.length === 0 ? (
          empty
        ) : (
          <>
            <Card label={label} padding="horizontal">
              <RowGroup>
                {items.map((item) => (
                  <Fragment key={item.id}>{renderRow(item)}</Fragment>
                ))}
              </RowGroup>
            </Card>
            {list.hasNextPage && (
              <Button
                label="Load more"
                variant="outlined"
                isBusy={list.isFetchingNextPage}
                onPress={() => list.fetchNextPage()}
              />
            )}
          </>
        )
      }
    </QueryView>
  );
}
