/** The moves that are offered without dragging for the stop at `index`. */
export function listStopMoves(index: number, stopCount: number) {
  const lastIndex = stopCount - 1;
  const moves = [
    { name: 'first', toIndex: 0, isOffered: index > 1 },
    { name: 'earlier', toIndex: index - 1, isOffered: index > 0 },
    { name: 'later', toIndex: index + 1, isOffered: index < lastIndex },
    { name: 'last', toIndex: lastIndex, isOffered: index < lastIndex - 1 },
  ] as const;
  return moves.filter((move) => move.isOffered);
}
