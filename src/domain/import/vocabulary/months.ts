import {compileTerms, normalizeTerm} from './terms';

const MONTH_PATTERNS = [
  '=jan, januar*, janv*, jän, jänner, janeiro, ene, enero, gen, gennaio, sty*, oca, ocak, янв*, ม ค',
  '=feb, febr*, fév, févr*, fevereiro, febbraio, lut*, şub*, фев*, ก พ',
  '=mar, march, mars, märz, mrz, marzo, março, maart, mrt, mart, marts, maret, marca, mac, мар*, มี ค',
  '=apr, april*, avr, avril, abr, abril, kwi*, nis, nisan, апр*, เม ย',
  '=may, mai, mayo, maio, mag, maggio, mei, maj, maja, mayıs, май, мая, พ ค',
  '=jun, june, juni, juin, junio, junho, giu, giugno, cze*, haz*, июн*, มิ ย',
  '=jul, july, juli, juil*, julio, julho, lug, luglio, lip*, tem, temmuz, июл*, ก ค',
  '=aug, august*, aoû, août, ago, agosto, agu, agustus, sie*, ağustos, авг*, ส ค',
  '=sep, sept*, set, setembro, settembre, wrz*, eyl*, сен*, ก ย',
  '=oct, octob*, octubre, okt, oktober, out, outubro, ott, ottobre, paź*, eki, ekim, окт*, ต ค',
  '=nov, novemb*, noviembre, lis, listopad*, kas, kasım, ноя*, พ ย',
  '=dec, decemb*, dez, dezemb*, dic, diciembre, dicembre, des, desember, gru*, ara, aralık, дек*, ธ ค',
].map(compileTerms);

/** From 1 to 12, or null when `name` is no month in a supported language. */
export function getMonthNumber(name: string): number | null {
  const term = normalizeTerm(name);
  return MONTH_PATTERNS.findIndex(pattern => pattern.test(term)) + 1 || null;
}
