import { AT_RISK, ORDINARY } from './examples';
import { normalise } from './normalise';

const PASSES = 40;
const STEP = 0.5;
// Fixed, so that words which it has never met count as ordinary.
const BIAS = -1.5;
const DECAY = 0.002;

/** Words, neighbouring words, and words one apart. */
function featuresOf(normalised: string): string[] {
  const words = ['^', ...normalised.split(' ').map((word) => word.replace(/(?<=\w{3})(ing|ed|s)$/, ''))];
  return [
    ...new Set(
      words.flatMap((word, place) => [word, `${word} ${words[place + 1]}`, `${word} _ ${words[place + 2]}`]),
    ),
  ];
}

function chance(weights: Map<string, number>, features: string[]): number {
  const sum = features.reduce((total, feature) => total + (weights.get(feature) ?? 0), 0);
  return 1 / (1 + Math.exp(-(sum / Math.sqrt(features.length) + BIAS)));
}

/** Logistic regression. It takes a few milliseconds and has no randomness, so no trained weights are stored. */
function train(): Map<string, number> {
  const examples = [AT_RISK, ORDINARY]
    .flatMap((list) =>
      list.map((message, place) => ({
        features: featuresOf(normalise(message)),
        risk: Number(list === AT_RISK),
        order: (place * Math.SQRT2) % 1,
      })),
    )
    .sort((one, other) => one.order - other.order);
  const weights = new Map<string, number>();
  for (let pass = 0; pass < PASSES; pass++) {
    for (const { features, risk } of examples) {
      const change = STEP * (risk - chance(weights, features));
      for (const feature of features)
        weights.set(feature, (weights.get(feature) ?? 0) * (1 - DECAY) + change / Math.sqrt(features.length));
    }
  }
  return weights;
}

let trained: Map<string, number> | undefined;

/** From 0 to 1: how much a normalised message is like those of people at risk. It hears what no pattern names. */
export function likenessToRisk(normalised: string): number {
  return chance((trained ??= train()), featuresOf(normalised));
}
