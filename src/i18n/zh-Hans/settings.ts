import type {Translations} from '../en';

export const settings: Translations['settings'] = {
  sections: {
    general: '通用',
    bookkeeping: '记账',
    reminders: '每日提醒',
    data: '安全与数据',
    about: '关于',
  },
  on: '已开启',
  off: '已关闭',
  currency: '货币',
  currencyNote: '只更换货币符号，金额不会换算。',
  tabOrder: '底栏顺序',
  tabOrderValue: '{{tab}}在前',
  firstTab: '哪个标签页排在前面？',
  theme: '外观',
  themes: {system: '自动', light: '浅色', dark: '深色'},
  language: '语言',
  languages: {system: '自动', en: 'English', 'zh-Hans': '简体中文'},
  followsPhone: '跟随手机设置',
  manage: '管理',
  manageDetail: '账本、分类、预算、标签',
  autoRules: '自动记账规则',
  import: '导入账单',
  export: '导出与备份',
  version: '版本',
  reminders: {
    deposit: {
      label: '存钱提醒',
      title: '该存钱啦',
      body: '存下今天的一笔，再来打个卡吧。',
    },
    entry: {
      label: '记账提醒',
      title: '今天记账了吗？',
      body: '趁还记得，把今天的收支记下来吧。',
    },
    turnOff: '关闭提醒',
    notificationsOff: '通知已关闭',
    notificationsOffDetail: '在系统设置中允许通知后才能收到提醒',
    failed: '未能设置提醒。',
  },
  privacy: {
    title: '隐私',
    phone: {
      title: '记录保存在你的手机上',
      body: 'Tallyjar 无需账号即可使用，没有广告，也不会跟踪你。',
    },
    account: {
      title: '如果你登录',
      body: '我们的服务器会保存你的邮箱地址和购买凭证。开通高级版后，还会保存一份你的记录，用于备份和同步。在设置中注销账号，即可抹掉这份记录和你的邮箱地址。',
    },
    purchases: {
      title: '购买',
      body: '付款由手机的应用商店处理，Tallyjar 不会接触你的银行卡信息。',
    },
    crashes: {
      title: '崩溃报告',
      body: '应用出错时会向 Sentry 发送一份技术报告，以便我们修复。报告不含任何金额或备注。',
    },
  },
};
