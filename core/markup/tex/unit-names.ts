/** Reads `name=symbol` pairs. A name alone is its own symbol, with `u` for micro. */
const table = (pairs: string) =>
  new Map(
    pairs
      .trim()
      .split(/\s+/)
      .map((pair) => {
        const [name = '', symbol = name.replace(/^u/, 'μ').replace('ohm', 'Ω')] = pair.split('=');
        return [`\\${name}`, symbol];
      }),
  );

export const PREFIXES = table(`
  atto=a femto=f pico=p nano=n micro=μ milli=m centi=c deci=d
  deca=da deka=da hecto=h kilo=k mega=M giga=G tera=T peta=P exa=E
`);

export const UNITS = table(`
  metre=m meter=m gram=g gramme=g kilogram=kg tonne=t dalton=Da atomicmassunit=u
  second=s seconde=s minute=min hour=h heure=h day=j jour=j year=an
  mole=mol litre=L liter=L hectare=ha angstrom=Å astronomicalunit=ua clight=c
  kelvin=K celsius=°C degreeCelsius=°C degree=° arcminute=' arcsecond='' radian=rad steradian=sr
  newton=N pascal=Pa joule=J watt=W hertz=Hz electronvolt=eV calorie=cal
  ampere=A volt=V coulomb=C farad=F henry=H siemens=S tesla=T weber=Wb
  candela=cd lumen=lm lux=lx becquerel=Bq gray=Gy sievert=Sv katal=kat bel=B decibel=dB percent=\\%
  pm nm um mm cm dm m km ng ug mg g kg ps ns us ms s min h
  nmol umol mmol mol kmol uL mL cL dL L hL ul ml l hl
  pA nA uA mA A kA uV mV V kV mohm ohm kohm Mohm pF nF uF mF F uH mH H nC uC mC C mS S uT mT T
  mHz Hz kHz MHz GHz THz mN N kN MN Pa hPa kPa MPa GPa bar atm mmHg K dB Bq rad
  uJ mJ J kJ MJ cal kcal meV eV keV MeV GeV TeV Wh kWh uW mW W kW MW GW
`);
