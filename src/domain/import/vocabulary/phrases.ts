import {compileTerms} from './terms';

/** Direction values of bookkeeping apps and wallets, which also mark transfers between own accounts. */
export const EXPENSE_WORD =
  compileTerms(`=expense, =expenses, =exp, =spending, =ausgabe, =ausgaben, =dépense, =gasto, =gastos,
  =despesa, =spesa, =uitgave, =utgift, =wydatek, =gider, =pengeluaran, =расход, =支出, =支, =已支出, =지출`);
export const INCOME_WORD =
  compileTerms(`=income, =einnahme, =einnahmen, =revenu, =recette, =ingreso, =ingresos, =receita,
  =inkomsten, =inkomst, =przychód, =gelir, =pemasukan, =доход, =收入, =收, =已收入, =収入, =수입`);
export const TRANSFER_WORD = compileTerms(
  `^transfer, =umbuchung, =virement, =transferencia, =перевод, =转账, =轉帳, =振替, =이체`,
);
export const NEUTRAL_WORD = compileTerms(
  '=neutral, 不计收支, 不計收支, 中性, =其他',
);

/** Direction values of banks. */
export const DEBIT_WORD =
  compileTerms(`=debit, =dr, =d, =db, =dbit, =out, =outflow, =outgoing, =money out, =paid out, =sent,
  ^withdrawal, =fee, =s, =soll, =belastung, =ausgang, =lastschrift, =af, =debet, =cargo, =egreso, =retiro, =débito, =saída,
  =addebito, =uscita, =uttag, =obciążenie, =borç, =keluar, =списание, =дебет, =借, =借方, =出, =转出, =出金, =支払い, =출금`);
export const CREDIT_WORD =
  compileTerms(`=credit, =cr, =c, =crdt, =in, =inflow, =incoming, =money in, =paid in, =received,
  =receipt, ^deposit, =refund, =return, =h, =haben, =gutschrift, =eingang, =bij, =kredit, =k, =abono, =depósito, =crédito,
  =entrada, =accredito, =entrata, =insättning, =uznanie, =alacak, =masuk, =пополнение, =зачисление, =кредит, =贷, =貸, =贷方,
  =入, =转入, =存入, =退款, =入金, =입금`);
/** Marks a row that does not change the balance, such as an authorisation. */
export const MEMO_WORD = compileTerms('=memo');
export const PURCHASE_WORD = compileTerms(
  '=purchase, =sale, =charge, =achat, =compra, =消费, =消費',
);
export const PAYMENT_WORD = compileTerms(
  '=payment, =paiement, =pago, =pagamento, =还款',
);
export const TRUE_WORD = compileTerms('=true, =yes, =y, =1, =wahr, =vrai');
export const FALSE_WORD = compileTerms('=false, =no, =n, =0, =falsch, =faux');

export const CLOSED_STATUS = compileTerms('=closed, 关闭, 關閉');
export const FAILED_STATUS =
  compileTerms(`fail*, declined, denied, reverted, rejected, cancel*, void*, expired, unsuccessful,
  not completed, deleted, removed, slettet, afvist, avvist, annullere*, makulerad, nekad, avbruten, hylätty, peruttu,
  zamítnut*, zrušen*, iptal, reddedildi, abgelehnt, storniert, fehlgeschlagen, annul*, refusé*, rejeté*, échoué*, échec, rechazad*, anulad*, fallid*,
  recusad*, revertid*, rifiutat*, geweigerd, geannuleerd, mislukt, odrzucon*, anulowan*, отклонен*, отменен*, ошибка, gagal,
  失败, 失敗, 撤销, 取消, 未成功, キャンセル, 취소, 실패`);
export const PENDING_STATUS =
  compileTerms(`pending, processing, in progress, on hold, =hold, scheduled, unpaid, =authorised,
  =authorized, =authorisation, =authorization, vorgemerkt, ausstehend, =offen, en attente, en cours, pendiente, pendente,
  in sospeso, in attesa, =autorizzato, =autorisiert, odottaa, katevaraus, beklemede,
  non contabilizzato, in behandeling, reserv*, väntande, venter, oczekując*, blokada, в обработке,
  待付款, 待支付, 未支付, 处理中, 處理中, 未入账, 未確定, 保留, 대기`);
export const COMPLETED_STATUS =
  compileTerms(`complete*, posted, cleared, settled, booked, success*, succeeded, approved, =ok,
  gebucht, abgeschlossen, terminé*, effectué*, completad*, concluíd*, contabilizzato, voltooid, utförd, udført, 成功, 完了, 완료`);

export const REFUND_TEXT = compileTerms('^refund*, ^退款');

/** Descriptions of money that the user received, which reveal a file's sign convention. */
export const INCOME_TEXT =
  compileTerms(`salary, payroll, wages, paycheck, refund*, thank you, payment received, cashback,
  statement credit, interest earned, direct deposit, dividend*, =interest, =pay, auto pay payment, 自动还款, 自動扣繳,
  gehalt, lohn, *erstattung, gutschrift, zahlung erhalten, salaire,
  remboursement, paiement reçu, nómina, salario, reembolso, devolución, pago recibido, su pago, pagamento recebido, estorno,
  stipendio, rimborso, salaris, lön, lønn, wynagrodzenie, зарплата, возврат, 工资, 薪資, 退款, 給与, 給料, 返金, 급여, 환불`);

/** Lines that state a balance in the amount column, sometimes with a date. */
export const BALANCE_TEXT =
  compileTerms(`^opening balance, ^beginning balance, ^closing balance, ^ending balance,
  ^previous balance, ^balance brought forward, ^balance carried forward, ^balance forward, ^balance b f, ^balance c f,
  ^brought forward, ^carried forward, =balance, =saldo, ^anfangssaldo, ^endsaldo, ^kontostand, ^alter kontostand,
  ^neuer kontostand, ^solde initial, ^solde final, ^solde au, ^ancien solde, ^nouveau solde, ^saldo anterior, ^saldo inicial,
  ^saldo final, ^saldo do dia, =s a l d o, ^saldo iniziale, ^saldo finale, ^beginsaldo, ^eindsaldo, ^saldo awal, ^saldo akhir,
  ^входящий остаток, ^исходящий остаток, ^期初余额, ^期末余额, ^上期余额, ^承上結餘, ^前月繰越, =繰越`);

/** Lines without a date that summarise other lines. */
export const SUMMARY_TEXT =
  compileTerms(`total*, subtotal, sum, balance, summe, gesamt*, *saldo, solde, totaux, totaal, summa,
  suma, razem, celkem, toplam, jumlah, mutasi, итого, всего, 合计, 合計, 总计, 總計, 小计, 小計, 합계`);
