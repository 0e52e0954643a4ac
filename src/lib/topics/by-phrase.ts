/** Turns of phrase that say how a thing is tracked, whatever it is. The first that matches decides. */
const PHRASES: [phrase: RegExp, metrics: string][] = [
  [/^(?:(?:at )?what time|when |time (?:i|we|of|that) |a que hora|hora |horario |cuando )|. (?:at|by|a las)$/, 'clock'],
  [/^(?:how long|how much time|cuanto tiempo|cuanto (?:tard|dur))/, 'min h'],
  [
    /^(?:how (?:many|often)|(?:number|no\.?|num|#) of |#|times |cuant[oa]s |(?:numero|num\.?|n[º°o]\.?) de |veces )/,
    'count',
  ],
  [
    /^(?:how (?:did )?(?:i|we) (?:got|get|travel|commute)|que tiempo|en que (?:me )?(?:fui|voy|vine)|como (?:fui|voy|llegue|vine))| que (?:me )?toc[ao]$/,
    'choice note',
  ],
  [/^(?:how(?:.?s)? (?!much)|como |que tal |que tan |rate )/, 'stars scale note'],
  [/^(?:(?:what|how much) (?:i|we) (?:still )?owe|(?:lo que|cuanto) (?:le )?deb(?:o|emos))\b/, 'money:avg'],
  [/\b(?:left|queda|falta) (?:\w+ ){1,2}(?:pay|mortgage|loan|debt|pagar|hipoteca|prestamo|deuda)\b/, 'money:avg'],
  [/^(?:which|where|who|cual|donde|(?:con )?quien) /, 'choice note'],
  [
    /^(?:what|why|things?|something|que|por que|lo (?:que|mejor|peor|mas)|algo|cosas? (?:que|por)|today i|hoy|(?:questions|ideas) (?:for|to)|(?:preguntas|dudas|ideas) para) /,
    'note',
  ],
  [
    /^(?:no|not|zero|avoid|quit|don.?t|didn.?t|never|sin|cero|nada de|evitar|deja(?:r|ndo)? (?:de|el|la|los|las)) /,
    'done',
  ],
  [/[ -]free(?: days?)?$|\b(?:days?|dias?|noches?) (?:without|sin|libres? de) /, 'done'],
  [
    /^(?:\d|three|tres) (?:good )?(?:things|cosas)|\b(?:things?|stuff) (?:i|we|he|she|they|that|\w+ (?:said|says))\b|\bcosas?\b.* que /,
    'note',
  ],
  [/^(?:best|worst|favou?rite|funniest|hardest|mejor|peor) \w+ (?:of|about|del?) /, 'note'],
  [
    /^(?:money|cash|dinero|efectivo) (?:left|disponible|(?:in|en) (?:\w+ )?(?:bank|wallet|account|till|banco|cuenta|caja|cartera))/,
    'money:avg',
  ],
  [/^(?:kilos|kg|pounds|lbs|libras) (?:of|de|lost|\w+(?:ed|dos))\b/, 'weight:sum'],
  [/s (?:picked|harvested|caught|recogid[oa]s|cosechad[oa]s)$/, 'count weight:sum'],
  [/. (?:on foot|by bike|a pie|andando)$/, 'done'],
  [/. (?:early|on time|well|enough|less|more|temprano|pronto|a tiempo|puntual|bien|menos|mas)$/, 'done'],
];

/** The metrics that a turn of phrase in a folded name puts first. */
export const metricByPhrase = (name: string): string | undefined => PHRASES.find(([phrase]) => phrase.test(name))?.[1];
