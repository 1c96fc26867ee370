/** The choice with the highest score above `floor`. The first wins a tie. */
export function best<Choice>(
  choices: readonly Choice[],
  scoreOf: (choice: Choice, index: number) => number,
  floor = -Infinity,
): Choice | undefined {
  let winner: Choice | undefined;
  let highest = floor;
  choices.forEach((choice, index) => {
    const score = scoreOf(choice, index);
    if (score > highest) [winner, highest] = [choice, score];
  });
  return winner;
}

/** Adds up the weights of the signals that are present. A signal that is a number scales its weight. */
export function weigh<Name extends string>(
  weights: Record<Name, number>,
  signals: Record<NoInfer<Name>, unknown>,
): number {
  let sum = 0;
  for (const name in weights) {
    const signal = signals[name];
    if (signal) sum += weights[name] * (typeof signal === 'number' ? signal : 1);
  }
  return sum;
}

/** 1 for a neighbor, a half at nine steps, and 0 for what isn't there. */
export const closeness = (steps = Infinity): number => 8 / (7 + Math.max(1, steps));
