// What a person expects to see after changing units. It shares no code with the app, and where the app leaves entries
// alone and reads them through relabels, this simply rewrites them.

/** A measure, a size in its base unit, and the zero of a temperature scale. */
const PRESETS = {
  g: ['mass', 1],
  kg: ['mass', 1000],
  lb: ['mass', 453.59237],
  oz: ['mass', 28.349523125],
  km: ['length', 1000],
  mi: ['length', 1609.344],
  celsius: ['temperature', 1],
  fahrenheit: ['temperature', 5 / 9, 32],
  null: ['none', 1],
};

const SETTINGS = ['min', 'max', 'defaultValue', 'goal'];

function rounded(value) {
  if (Math.abs(value - Number(value.toFixed(3))) < 1e-12 * Math.abs(value)) return value;
  const size = Math.abs(value);
  return Number((value * (1 + 1e-13)).toFixed(size >= 100 ? 1 : Math.max(2, 1 - Math.floor(Math.log10(size || 1)))));
}

export class Model {
  /** Custom units as `{ name, size, next }`, where `next` is the unit that it became when resized from now on. */
  units: Record<string, any> = {};
  trackers: Record<string, any> = {};
  /** Each has its present `amount` and the one that it was `logged` as. */
  entries: Record<string, any> = {};
  rules: Record<string, any> = {};
  /** Its result is `scale` times its input in `unitId`, plus `offset`. */
  formula: any;

  measure(unitId) {
    if (unitId in PRESETS) return PRESETS[unitId];
    const { size } = this.units[unitId];
    const [measure, scale] = this.measure(size.unitId);
    return [measure, scale * size.value];
  }

  numberIn(unitId, amount) {
    const [[from, fromSize, fromZero = 0], [to, toSize, toZero = 0]] = [amount.unitId, unitId].map((id) =>
      this.measure(id),
    );
    if (amount.unitId === unitId) return amount.value;
    return from === to ? ((amount.value - fromZero) * fromSize) / toSize + toZero : null;
  }

  trackerOf({ trackerId }) {
    const tracker = this.trackers[trackerId];
    return this.trackers[tracker.mergedInto] ?? tracker;
  }

  within(tracker, records) {
    return Object.values<any>(records).filter((record) => this.trackerOf(record) === tracker);
  }

  /** A formula reads its input in the input's own unit, if it can't in the one that it was written for. */
  formulaUnit() {
    const { unitId } = this.trackerOf(this.formula);
    return this.numberIn(this.formula.unitId, { value: 1, unitId }) === null ? unitId : this.formula.unitId;
  }

  formulaResult(value) {
    const { scale, offset } = this.formula;
    return this.numberIn(this.formulaUnit(), { value, unitId: this.trackerOf(this.formula).unitId }) * scale + offset;
  }

  convert(tracker, unitId) {
    if (this.trackerOf(this.formula) === tracker) this.formula.unitId = this.formulaUnit();
    tracker.hadUnits.push(tracker.unitId);
    tracker.unitId = unitId;
  }

  keep(tracker, unitId, shownStep) {
    const kept = (amount, tidy) => {
      const value = this.numberIn(tracker.unitId, amount);
      const isSame = Math.abs(value - amount.value) <= 1e-14 * Math.abs(value);
      return value === null ? amount : { value: isSame ? value : tidy(value), unitId };
    };
    const nameOf = (id) => this.units[id]?.name ?? id;
    const labels = [tracker.unitId, ...tracker.hadUnits].map(nameOf);
    for (const entry of this.within(tracker, this.entries)) {
      const hasOwnUnit = !labels.includes(nameOf(entry.amount.unitId));
      if (!hasOwnUnit || this.numberIn(unitId, entry.amount) === null) entry.amount = kept(entry.amount, Number);
    }
    tracker.hadUnits = tracker.hadUnits.filter(
      (id) => this.numberIn(tracker.unitId, { value: 1, unitId: id }) === null,
    );
    for (const rule of this.within(tracker, this.rules)) rule.amount = kept(rule.amount, rounded);
    for (const field of SETTINGS) tracker[field] = kept(tracker[field], rounded);
    if (this.trackerOf(this.formula) === tracker) {
      const offset = this.formulaResult(0);
      Object.assign(this.formula, { unitId, offset, scale: (this.formulaResult(1e6) - offset) / 1e6 });
    }
    Object.assign(tracker, { unitId, step: { value: shownStep, unitId } });
  }

  latestOf(unitId) {
    const { next } = this.units[unitId];
    return next ? this.latestOf(next) : unitId;
  }

  /** A rename, or a resize with history. */
  correct(unitId, change) {
    for (const [id, unit] of Object.entries(this.units)) if (this.latestOf(id) === unitId) Object.assign(unit, change);
  }

  /** `idAfter` gives the id that the app chose for a unit's successor. */
  resizeFromNow(unitId, size, idAfter) {
    const replaced = [];
    const replace = (id, newSize) => {
      const next = idAfter(id);
      this.units[next] = { name: this.units[id].name, size: newSize };
      this.units[id].next = next;
      replaced.push(id);
      for (const [otherId, other] of Object.entries(this.units))
        if (!other.next && other.size.unitId === id) replace(otherId, { value: other.size.value, unitId: next });
    };
    replace(unitId, size);
    const moved = (amount) =>
      replaced.includes(amount.unitId) ? { ...amount, unitId: idAfter(amount.unitId) } : amount;
    for (const tracker of Object.values(this.trackers).filter((one) => replaced.includes(one.unitId))) {
      for (const field of [...SETTINGS, 'step']) tracker[field] = moved(tracker[field]);
      for (const rule of this.within(tracker, this.rules)) rule.amount = moved(rule.amount);
      tracker.hadUnits.push(tracker.unitId);
      tracker.unitId = idAfter(tracker.unitId);
    }
  }

  merge(kept, other) {
    const [first, second] = [kept.id, other.id].sort();
    const hadUnits = [...kept.hadUnits, ...other.hadUnits, other.unitId];
    this.trackers = { [first]: { ...kept, id: first, hadUnits }, [second]: { mergedInto: first } };
  }

  /** Goes back to a snapshot. Entries made since can stay, as what they were logged as. */
  goBack({ units, trackers, entries, rules, formula }, { keepsNewer = false } = {}) {
    const asLogged = Object.values(this.entries).map((entry) => [entry.id, { ...entry, amount: entry.logged }]);
    const newer = keepsNewer ? { units: this.units, entries: Object.fromEntries(asLogged) } : {};
    const all = {
      trackers,
      rules,
      formula,
      units: { ...newer.units, ...units },
      entries: { ...newer.entries, ...entries },
    };
    Object.assign(this, structuredClone(all));
  }
}
