import { hex } from 'wcag-contrast';
import { darkColors, lightColors, type Colors } from '../src';

function textOnGround(colors: Colors): [string, string][] {
  const { ground, card, text, muted, calm, soon, alarm, quiet, inverse } = colors;
  const tones = [calm, soon, alarm, quiet];
  const pairs = (inks: string[], grounds: string[]) =>
    inks.flatMap((ink) => grounds.map((under) => [ink, under]));
  return [
    ...pairs([text, muted], [ground, card, ...tones.map(({ wash }) => wash)]),
    ...tones.flatMap((tone) => pairs([tone.text], [ground, card, tone.wash])),
    ...pairs([inverse.text, inverse.action, inverse.alarm], [inverse.ground]),
    [colors.onSoon, soon.fill],
  ];
}

test.each([
  ['light', lightColors],
  ['dark', darkColors],
])('all %s text meets WCAG AA', (_, colors) => {
  expect(textOnGround(colors).filter(([ink, under]) => hex(ink, under) < 4.5)).toEqual([]);
});
