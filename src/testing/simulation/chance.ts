import { createHash } from 'node:crypto'
import { FIRST_DAY } from './model/book'
import { most, rupees, shift, units } from './model/arithmetic'

/** Everything random in a run, ids included, follows from its seed. */
export function chanceOf(seed, clock) {
  let draws = 0
  const bytes = () => createHash('md5').update(`${seed} ${draws++}`).digest()
  const between = (low, high) => low + (bytes().readUIntBE(0, 6) % (high - low + 1))
  const odds = (pct) => between(1, 100) <= pct
  const pick = (list) => (list.length ? list[between(0, list.length - 1)] : undefined)
  const shuffled = (list) =>
    list
      .map((each) => ({ each, place: between(0, 1e9) }))
      .sort((a, b) => a.place - b.place)
      .map(({ each }) => each)
  const figure = (low, high, scale) =>
    BigInt(odds(40) ? between(low, high) * scale : between(low * scale, high * scale))
  return {
    ...{ between, odds, pick, shuffled },
    maybe: (pct, value) => (odds(pct) ? value : undefined),
    some: (list, limit) => shuffled(list).slice(0, between(1, limit)),
    /** Mostly one of the last few, so that changes meet on the same records. */
    recent: (list) => pick(odds(70) ? list.slice(-6) : list),
    amount: (low, high) => rupees(figure(low, high, 100)),
    qty: (low, high) => units(figure(low, high, 1000)),
    /** From `low` to `high` per cent of a figure, and never nothing. */
    part: (whole, low, high) => most((whole * BigInt(between(low * 97, high * 97))) / 9700n, 1n),
    id: () =>
      bytes()
        .toString('hex')
        .replace(/(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-'),
    word: () => bytes().toString('hex').slice(0, 8).toUpperCase(),
    /** Mostly the last few days; often weeks back; now and then any day, or one still to come. */
    day(earliest = FIRST_DAY) {
      const [low, high] = pick([...Array(6).fill([0, 2]), [3, 20], [3, 60], [0, 420], [-5, 0]])
      return most(shift(clock.today, -between(low, high)), earliest)
    },
  }
}
