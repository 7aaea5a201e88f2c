const steps: (() => unknown)[] = [];

/** Runs when the present test ends, the last one registered first. */
export const afterThisTest = (step: () => unknown) => void steps.push(step);

afterEach(async () => {
  const failures = [];
  while (steps.length > 0) {
    try {
      await steps.pop()();
    } catch (error) {
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
});
