import type {Translations} from '../en';

export const premium: Translations['premium'] = {
  title: '高级版',
  getPremium: '开通高级版',
  activeTitle: '你已开通高级版',
  status: {
    lifetime: '永久有效，感谢支持！',
    yearly: '有效期至{{date}}，感谢支持！',
  },
  pitches: {
    general: {
      title: '让 Tallyjar 更好用',
      message: '数据有备份，存钱记账不设限。',
    },
    sync: {
      title: '数据不怕丢',
      message: '高级版会备份每一次修改，并在你的手机之间同步。',
    },
    autoRules: {
      title: '固定收支自动记',
      message: '高级版会按时记下房租、工资和各类订阅。',
    },
    import: {
      title: '账单一键导入',
      message: '高级版支持导入银行、支付宝和微信账单。',
    },
    plans: {
      title: '同时为更多目标存钱',
      message: '免费版可同时进行 {{planLimit}} 个计划，高级版不限数量。',
    },
    ledgers: {
      title: '每件事都有自己的账本',
      message: '免费版可自建 {{ledgerLimit}} 个账本，高级版不限数量。',
    },
  },
  benefits: {
    sync: '云端备份与同步',
    autoRules: '自动记账',
    import: '账单导入',
    plans: '存钱计划不限量',
    ledgers: '账本不限量',
  },
  products: {
    yearly: {
      title: '按年订阅',
      period: '每年',
      buy: '订阅，每年 {{price}}',
      terms:
        '确认后将从你的 {{store}} 账号扣款 {{price}}，此后每年自动续订。如不续订，请在到期前至少 24 小时在 {{store}} 账号中取消。',
    },
    lifetime: {
      title: '永久买断',
      period: '一次付费',
      buy: '以 {{price}} 购买',
      terms: '将从你的 {{store}} 账号一次性扣款 {{price}}，不会续费。',
    },
  },
  upgrade: {
    title: '改为永久买断',
    message: '一次付费，永久使用高级版。购买后请取消订阅，以免自动续费。',
    cancelSubscription: '原订阅仍会自动续费，请到购买时的应用商店取消。',
  },
  loadingPrices: '正在获取价格',
  storeUnavailable: '无法获取价格，请检查网络和你的 {{store}} 账号。',
  restore: '恢复购买',
  outcomes: {
    cancelled: '已取消购买，没有扣款。',
    pending: '这笔购买正在等待批准或付款，完成后高级版即会生效。',
    purchaseFailed: '购买没有成功，请重试。',
    nothingToRestore: '此 {{store}} 账号下没有有效的高级版购买记录。',
    restoreFailed: '未能恢复购买，请重试。',
  },
  termsOfUse: '使用条款',
  manageSubscription: '管理订阅',
  linkFailed: '无法打开该页面。',
};
