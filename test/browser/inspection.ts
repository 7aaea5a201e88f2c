import { source as axeSource } from 'axe-core';
import { expect, test } from './fixtures';

const WCAG_22_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

const findAxeFaults = async tags => {
  const { violations } = await window.axe.run({
    runOnly: tags,
    iframes: false,
    resultTypes: ['violations'],
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.failureSummary} ${node.html.replace(/ class="[^"]*"/g, '')}`),
  );
};

const findLayoutFaults = () => {
  const onScreen = selector =>
    [...document.querySelectorAll(selector)].filter(
      element => element.checkVisibility() && !element.closest('[aria-hidden=true], svg'),
    );
  const nameOf = element => element.ariaLabel ?? element.textContent;
  const tooSmall = onScreen('button, input, a, [role=switch], [role=radio], [role=tab]').filter(
    element => {
      const { width, height } = element.getBoundingClientRect();
      return Math.round(Math.min(width, height)) < 44;
    },
  );
  const clipped = onScreen('div[dir=auto], p, h1, dd, td').filter(element => {
    const { left, right } = element.getBoundingClientRect();
    return left < 0 || right > window.innerWidth || element.scrollWidth > element.clientWidth + 1;
  });
  return [
    ...tooSmall.map(each => `Under 44 points: ${nameOf(each)}`),
    ...clipped.map(each => `Clipped: ${nameOf(each)}`),
  ];
};

/** Checks a page or a frame, and leaves a picture of it in test-results. */
export const inspect = async (name: string, frame, pictured = frame) => {
  if (!(await frame.evaluate('Boolean(window.axe)'))) await frame.evaluate(axeSource);
  await pictured.screenshot({ path: test.info().outputPath(`${name}.png`) });
  const faults = [
    ...(await frame.evaluate(findAxeFaults, WCAG_22_AA)),
    ...(await frame.evaluate(findLayoutFaults)),
  ];
  expect.soft(faults, name).toEqual([]);
};
