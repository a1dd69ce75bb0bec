const OF_EACH_KIND = 6

/** The ids that the server has given out, by company and by the route that made them. */
export class KnownIds {
  companies = new Map()
  companyOf = new Map()

  note({ route, params }, record) {
    const companyId = record?.companyId ?? this.companyOf.get(params.id)
    if (!companyId) return
    const kinds = this.companies.get(companyId) ?? new Map()
    this.companies.set(companyId, kinds)
    for (const [kind, id] of [
      [route.name, record?.id],
      [`${route.name} line`, record?.lines?.[0]?.id],
    ]) {
      if (!id || this.companyOf.has(id)) continue
      this.companyOf.set(id, companyId)
      kinds.set(kind, [...(kinds.get(kind) ?? []), id].slice(-OF_EACH_KIND))
    }
  }

  /** Those of the request's own company, and those of another. */
  around({ params, query }) {
    const own = this.companyOf.get(params.id ?? query.companyId)
    const other = [...this.companies.keys()].find((companyId) => companyId !== own)
    const [ours, theirs] = [own, other].map((id) => [...(this.companies.get(id)?.values() ?? [])])
    return { own, ours, theirs }
  }
}
