import type {Translations} from '../en';

export const onboarding: Translations['onboarding'] = {
  welcomeTitle: '欢迎使用 Tallyjar',
  welcomeMessage: '每天存一点，也看清其余的钱去了哪里。',
  savingsBenefit: '九种存钱方式',
  savingsBenefitDetail: '每天存多少，帮你算好',
  bookkeepingBenefit: '几秒记好一笔账',
  bookkeepingBenefitDetail: '账本、预算和图表',
  privacyBenefit: '离线也能用',
  privacyBenefitDetail: '无需注册账号',
  start: '开始使用',
  signIn: '我已有账号',
  currencyTitle: '选择货币',
  searchCurrency: '搜索货币',
  tabHeading: '按你的习惯来',
  tabTitle: '打开时先看什么？',
  tabMessage: '之后可以在设置中更改。',
  savingsFirst: '今天要存的钱和存钱进度',
  booksFirst: '本月的支出和收入',
  finish: '进入 Tallyjar',
};
