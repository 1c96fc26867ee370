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

/** Adds up the weights of the signals that are present. */
export const weigh = (...signals: [present: unknown, weight: number][]): number =>
  signals.reduce((sum, signal) => (signal[0] ? sum + signal[1] : sum), 0);

/** 1 for a neighbor, a half at nine steps, and 0 for what isn't there. */
export const closeness = (steps = Infinity): number => 8 / (7 + Math.max(1, steps));
