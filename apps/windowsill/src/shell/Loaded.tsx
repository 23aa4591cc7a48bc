import { type ReactNode, useState } from "react";
import { isUnreachable, messageOf } from "../api/failure";
import { ErrorState } from "../ui/ErrorState";
import { LoadingState } from "../ui/LoadingState";

type Props<T> = {
  query: { data: T | undefined; error: Error | null; isFetching: boolean; refetch(): unknown };
  children: (data: T) => ReactNode;
};

/** Shows what a read has, saved or fresh, and otherwise why it has nothing. */
export function Loaded<T>({ query, children }: Props<T>): ReactNode {
  // A read forgets its error while it tries again, which would flash the spinner.
  const [error, setError] = useState(query.error);
  if (query.error !== error && !query.isFetching) setError(query.error);

  if (query.data !== undefined) return children(query.data);
  if (!error) return <LoadingState />;

  const words = isUnreachable(error)
    ? { title: "This needs a connection", message: "It will appear as soon as you’re back online." }
    : { message: messageOf(error) };
  return <ErrorState {...words} busy={query.isFetching} onRetry={() => query.refetch()} />;
}
