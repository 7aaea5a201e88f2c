import { isolated } from '@earshot/protocol';
import { MOST_SMS_PARTS, countSmsParts } from '../sms/smsLength';

const graphemes = new Intl.Segmenter();

const shorten = (name: string, most: number): string => {
  if (name.length <= most) return name;
  const cut = graphemes.segment(name).containing(most - 2)?.index;
  return `${name.slice(0, cut).trimEnd()}..`;
};

// Phones curl quotes as people type, and one curly quote would more than double a text's length.
const straighten = (name: string): string =>
  name.replace(/[‘’]/g, "'").replace(/[“”]/g, '"').replace(/[–—]/g, '-');

/**
 * Composes a text around a person's name and a place's, the only parts that are ever shortened.
 * The person's gives way a little to reach one part. The place's gives way only to what the
 * gateway can carry.
 */
export const fitText = (
  person: string,
  place: string,
  compose: (person: string, place: string) => string,
): string => {
  const attempts = [
    ...[Infinity, 24, 16].map(most => ({ most, mostForPlace: Infinity, parts: 1 })),
    ...[Infinity, 48, 32, 20, 12].map(most => ({
      most,
      mostForPlace: most,
      parts: MOST_SMS_PARTS,
    })),
  ];
  let text = '';
  for (const { most, mostForPlace, parts } of attempts) {
    text = compose(
      isolated(shorten(straighten(person), most)),
      isolated(shorten(straighten(place), mostForPlace)),
    );
    if (countSmsParts(text) <= parts) break;
  }
  return text;
};
