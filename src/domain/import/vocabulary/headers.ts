import type {ColumnRole} from '../types';
import {compileTerms, normalizeTerm} from './terms';

/** `ignored` marks numbers and texts that resemble a role's but must not fill it. */
export type HeaderKind = ColumnRole | 'balance' | 'ignored';

/*
 * A header can match several kinds, as "Value date" and "Debit/Credit" do. The
 * column takes the first of them that its values fit.
 */
const TERMS_BY_KIND: Record<HeaderKind, string> = {
  date: `*date, date*, *datum, datum*, day, when, dt, timestamp, time, created, posted, *tag, buchung, valuta, wertstellung,
    fecha, f valor, f operación, data, dato, *dato, *dag, bokført, bogført, *päivä, pvm, dátum, tarih*, tanggal, tgl, tarikh,
    ngày, дата, ημερομηνία, תאריך, *تاريخ, วันที่, 日期, 时间, 時間, 日付, 日時, 年月日, 交易日, 记账日, 入账日, 入帳日,
    消費日, 利用日, 取引日, 일자, 일시, 날짜, 거래일, 이용일`,
  time: `*time, *zeit, heure, hora, ora, orario, tijd*, tid, godzina, čas, saat*, waktu, время, เวลา, 时间, 時間, 時刻, 시간`,
  direction: `*type, typ, tipo, art, kind, direction, indicator, sign, sens, dr cr, cr dr, d c, c d, dc, db cr, debit credit,
    credit debit, in out, *income*, *expense*, soll haben, s h, af bij, natureza, segno, jenis, тип, 收支, 收 支, 借贷, 借 贷,
    借貸, 类型, 類型, 方向, 区分, 入出金, 収支, 구분`,
  balance: `*balance*, bal, *saldo*, solde, *kontostand, =guthaben, zůstatek, zostatok, egyenleg, sold, bakiye*, baki, số dư, остаток,
    баланс, залишок, υπόλοιπο, יתרה, *رصيد, คงเหลือ, 余额, 餘額, 結餘, 结余, 残高, 잔액`,
  ignored: `original amount, orig amount, original currency, foreign, local amount, local currency, *ursprung*, original*betrag,
    originalbetrag, fremdwährung*, auslagenersatz, rate, *kurs, taux, cambio, limit, tax, vat, mwst, tip, cashback, points,
    quantity, qty, units, iban, bic, *kontonummer, auftragskonto, gegenkonto, tegenrekening, sort code, zip, postcode,
    category split, кэшбэк, бонусы, округлени*, 对方账, 对方卡, 對方帳, 成功退款, 优惠, 原币, 外币, 外幣, 汇率, 現地, 残り,
    繰越, 当月, 할인`,
  fee: `fee, fees, commission*, service charge, *gebühr*, entgelt, frais, comisión*, comissão, tarifa, kosten, *avgift, gebyr,
    prowizja, opłata, poplatek, комиссия, 手续费, 手續費, 服务费, 手数料, 수수료`,
  debit: `debit*, dr, withdraw*, *outflow*, out, outgoing*, expense*, spent, spend*, cost, charge, charges, =payment, =payments,
    =paid, soll, *ausgang, ausgänge, ausgabe*, belastung*, lastschrift, dépense*, retrait*, sortie*, cargo*, debe, gasto*,
    retiro*, egreso*, saída*, despesa*, addebit*, uscit*, dare, af, debet, uit, uitgaven, uttag, ut, hævet, obciążeni*,
    wydatki, výdaj*, terhelés, borç, keluar, pengeluaran, ghi nợ, расход*, списани*, дебет, χρέωση, חובה, مدين, ถอน,
    支出, 借方, 支取, 转出金额, 提款, 提出, 出金, 支払, 引出, 払戻, 利用金額, 消费金额, 消費金額, 출금, 찾으신, 지출, 이용금액`,
  credit: `credit*, cr, deposit*, *inflow*, =in, money in, paid in, =amount in, incoming*, income, received, receipts, lodgement*, haben, *eingang, eingänge,
    einnahme*, gutschrift*, recette*, entrée*, dépôt*, abono*, haber, ingreso*, entrada*, receita*, accredit*, entrate, avere,
    bij, inkomsten, insättning*, inn, innskudd, indsat, uznani*, wpływy, příjem, jóváírás, alacak, kredit, masuk, pemasukan,
    ghi có, приход*, доход*, поступлени*, зачислени*, кредит, πίστωση, זכות, دائن, ฝาก, 收入, 贷方, 貸方, 存入, 存款,
    转入金额, 入金, 入出金, 預かり, 預り, 預入, 預け入れ, 収入, 입금, 맡기신, 수입`,
  amount: `*amount*, amt, sum, total, value, price, net, gross, cad, usd, eur, gbp, *betrag*, umsatz, netto, brutto, montant*,
    somme, importe, monto, cantidad, valor, montante, quantia, importo, *bedrag, belopp, *beløb, *beløp, määrä, summa, kwota,
    částka, objem, suma, összeg, tutar*, jumlah, nominal, mutasi, số tiền, сумма, сума, ποσό, סכום, *مبلغ, จำนวนเงิน,
    金额, 金額, 发生额, 금액`,
  status: `*status*, state, statut, état, estado, stato, situação, stan, stav, tila, durum, статус, 状态, 狀態, 状態, 状況, 상태`,
  currency: `currency, ccy, währung, waehrung, devise, moneda, divisa, moeda, valuta, munt, waluta, měna, валюта, 币种, 币别,
    幣別, 货币, 通貨, 통화`,
  reference: `id, order no, order number, 订单号, 訂單號, 交易单号, 交易号, 流水号`,
  subcategory: `sub category, unterkategorie, sous catégorie, subcategoría, sottocategoria, подкатегория, 子分类, 子类别,
    二级分类, 子分類, 中項目, 小分類, 소분류`,
  category: `categor*, *kategori*, rubrique, luokka, категория, категорія, 分类, 分類, 类别, 類別, カテゴリ, 大項目, 費目,
    분류, 카테고리`,
  toAccount: `to account, destination account, target account, 转入账户, 账户2, 轉入帳戶`,
  account: `=account, =accounts, =account name, =from account, =wallet, =payment method, =konto, =kontoname, =compte, =cuenta,
    =conta, =conto, =счёт, =账户, =账户1, =帳戶, =账户名称, 支付方式, 付款方式, =口座, 保有金融機関, 결제수단`,
  ledger: `=ledger, =账本, =帳本`,
  member: `=member, =成员, =成員`,
  project: `=project, =项目`,
  merchant: `payee*, merchant*, counter party, beneficiary, recipient, vendor, store, shop, =name, partner name, *empfänger*,
    *empfaenger*, begünstigter, beguenstigter, auftraggeber, name zahlungsbeteiligter, bénéficiaire, commerçant, tiers,
    beneficiario, comercio, estabelecimento, esercente, naam*, tegenpartij, mottagare, =namn, mottaker, saaja*, odbiorca,
    kontrahent*, получатель, контрагент, 交易对方, 对方户名, 对方名称, 商户名, =商户, =商家, 商店, お店, 店名, 利用先, 取引先,
    가맹점, 받는분`,
  memo: `memo, note, notes, remark*, comment*, message, =reference, payment reference, notiz*, bemerkung*, kommentar, remarque*,
    communication, nota, notas, observa*, mededeling*, meddelande, viesti, poznámka, zpráva*, комментарий, примечание,
    备注, 備註, 附言, メモ, 備考, 메모, 비고, description 2, additional, 摘要内容`,
  note: `*description*, desc, ref 1, narrati*, particulars, detail*, title, item, subject, purpose, *text, *tekst, verwendungszweck,
    beschreibung, bezeichnung, libellé*, intitulé, nature, concepto, descripción, detalle*, movimiento, descrição, descritivo,
    histórico, lançamento, título, descrizione, causale, *omschrijving*, beskrivning, beskrivelse, rubrik, forklaring, selitys,
    opis*, tytuł*, popis, közlemény, descriere, açıklama, keterangan, uraian, nội dung, mô tả, diễn giải, описание, опис,
    назначение, περιγραφή, תיאור, *وصف, รายการ, รายละเอียด, 商品, 品目, 标题, 標題, 詳細, 摘要, 说明, 說明, 描述, 用途, 内容, 적요, 내용`,
};

// "Amount (after fees)" is an amount, not a fee.
const FEE_QUALIFIER =
  compileTerms(`incl fee*, including fee*, excl fee*, excluding fee*, after fee*, before fee*,
  net of fee*, inkl gebühr*, 含手续费, 含手續費, 手数料込`);

const KIND_PATTERNS = Object.entries(TERMS_BY_KIND).map(([kind, terms]) => ({
  kind: kind as HeaderKind,
  pattern: compileTerms(terms),
}));

export function listHeaderKinds(header: string): HeaderKind[] {
  const term = normalizeTerm(header).replace(FEE_QUALIFIER, ' ');
  const kinds = KIND_PATTERNS.filter(({pattern}) => pattern.test(term)).map(
    ({kind}) => kind,
  );
  // Numbers under "Debit/Credit" are signed amounts.
  return kinds.includes('debit') && kinds.includes('credit')
    ? kinds.map(kind => (kind === 'debit' ? 'amount' : kind))
    : kinds;
}

/** Among several columns of one kind, these come first. */
export const PREFERRED_HEADERS: Partial<Record<HeaderKind, RegExp>> = {
  date: compileTerms(`transaction date, trans date, txn date, tran date, date of transaction, purchase date, date opération,
    date d opération, fecha operación, data operazione, transaktionsdatum, transaktionsdag, belegdatum, 交易日, 交易时间,
    消費日, 利用日`),
  amount:
    compileTerms(`net, netto, billing amount, billed amount, account currency, сумма платежа, в валюте счёта, 入账金额,
    入帳金額, 实付, 實付, 实际金额, amount paid, paid amount, 人民币金额, 臺幣金額, 台幣金額`),
  debit: compileTerms('利用金額'),
  note: compileTerms(
    `=description, verwendungszweck, narrati*, libellé*, descrizione, 商品`,
  ),
  // A column called just "Name" can hold the account owner's.
  merchant: compileTerms('counter party, tegenpartij, 对方, 對方'),
  category: compileTerms('=category'),
};

/** Among several columns of one kind, these come last. */
export const SECONDARY_HEADERS: Partial<Record<HeaderKind, RegExp>> = {
  date: compileTerms(`value date, value dt, valuta*, wertstellung, date valeur, date de valeur, fecha valor, f valor,
    data valor, data valuta, rentedat*, due date, statement date, export*, 起息日`),
  amount: compileTerms('total, price, value'),
};

export const NET_AMOUNT_HEADER = compileTerms(
  'net, netto, incl fee*, including fee*, inkl gebühr*, 手数料込',
);
export const PAYMENTS_HEADER = compileTerms('=payment, =payments');
export const INCOME_FLAG_HEADER = compileTerms('=income, =is income');
export const EXPENSE_FLAG_HEADER = compileTerms('=expense, =is expense');

/** Columns that credit card statements have and bank statements lack. */
export const CARD_STATEMENT_HEADER =
  compileTerms(`card member, card holder, purchased by, karteninhaber,
  titulaire de la carte, titular de la tarjeta, nome no cartão, final do cartão, 卡号末四位, 卡號末四碼, 持卡人`);
