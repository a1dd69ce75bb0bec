/** How often each kind of operation ended in each way. */
export class Tally {
  kinds = new Map()
  requests = 0

  count(kind, outcome) {
    const outcomes = this.kinds.get(kind) ?? this.kinds.set(kind, {}).get(kind)
    outcomes[outcome] = (outcomes[outcome] ?? 0) + 1
  }

  neverDone = (kinds) => kinds.filter((kind) => !this.kinds.get(kind)?.done)

  neverMet = (outcomes) =>
    outcomes.filter((outcome) => ![...this.kinds.values()].some((each) => each[outcome]))

  toString() {
    const lines = [...this.kinds].sort().map(([kind, { done = 0, ...refused }]) => {
      const reasons = Object.entries(refused).map(([code, count]) => `${code} ${count}`)
      return `${kind.padEnd(30)}${String(done).padStart(6)}  ${reasons.sort().join(', ')}`
    })
    return [`${this.requests} requests: how many were done, and the refusals`, ...lines].join('\n')
  }
}
