import { convert } from 'convert';
import { expect, test } from 'vitest';

import { MEASURES } from './measures';

// Under each base unit, our ids. Where the library spells one differently, its name follows.
const KNOWN_TO_LIBRARY = {
  s: 'min,h,ms,day,week',
  m: 'km,mi,cm,mm,ft,in,yd,nmi',
  g: 'kg,lb,mg,mcg=microgram,oz,st=stone,t=tonne',
  mL: 'l=L,cl=cL,dl=dL,gal_us=gallon,gal_uk=imperial gallon,m3,ft3=cubic foot',
  C: 'kelvin=K,fahrenheit=F',
  J: 'kj=kJ,kwh=kWh,wh=Wh,mwh=MWh',
  Pa: 'hpa=hPa,kpa=kPa,bar,psi,atm',
  m2: 'ha=hectare,acre',
  B: 'gb=GB,mb=MB,kb=kilobyte,tb=TB,gib=GiB',
};

const cases = Object.entries(KNOWN_TO_LIBRARY).flatMap(([base, units]) =>
  units.split(',').map((unit) => {
    const [id, name = id] = unit.split('=');
    return { id, name, base };
  }),
);

test.each(cases)('$id has the size that the convert library gives it', ({ id, name, base }) => {
  const { scale, offset } = MEASURES.find((unit) => unit.id === id);
  expect((7 * scale + offset) / convert(7, name).to(base)).toBeCloseTo(1, 12);
});
