import { useEffect, useState } from "react";

const LINGER_MS = 260;

interface PageTurn {
  page: number;
  turnTo(page: number): void;
  /** Lingers long enough for a pick to be seen. Another turn meanwhile takes its place. */
  turnSoonTo(page: number): void;
}

export function usePageTurn(first: number): PageTurn {
  const [turn, setTurn] = useState<{ page: number; next?: number }>({ page: first });

  useEffect(() => {
    const { next } = turn;
    if (next === undefined) return undefined;
    const timer = setTimeout(() => setTurn({ page: next }), LINGER_MS);
    return () => clearTimeout(timer);
  }, [turn]);

  return {
    page: turn.page,
    turnTo: (page) => setTurn({ page }),
    turnSoonTo: (next) => setTurn({ page: turn.page, next }),
  };
}
