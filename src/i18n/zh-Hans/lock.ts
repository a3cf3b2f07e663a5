import type {Translations} from '../en';

export const lock: Translations['lock'] = {
  title: '密码锁',
  switch: '开启密码锁',
  enabledHeading: 'Tallyjar 已受保护',
  disabledHeading: '你的账目只给自己看',
  description: '打开 Tallyjar 或离开超过一分钟后，需要输入密码。',
  enterPin: '请输入密码',
  digitsEntered_one: '已输入 {{count}} 位',
  digitsEntered_other: '已输入 {{count}} 位',
  wrongPin_one: '密码错误，还可以试 {{count}} 次。',
  wrongPin_other: '密码错误，还可以试 {{count}} 次。',
  lockedOut_one: '错误次数过多，请 {{count}} 秒后再试。',
  lockedOut_other: '错误次数过多，请 {{count}} 秒后再试。',
  checkFailed: '无法验证密码，请重试。',
  unreadable: {
    title: 'Tallyjar 已锁定',
    message: '手机的安全存储没有响应，数据没有被改动。请重试，或重启手机。',
  },
  biometrics: {
    face: '面容解锁',
    fingerprint: '指纹解锁',
    prompt: '解锁 Tallyjar',
    usePin: '使用密码',
  },
  editor: {
    titles: {
      create: '设置密码',
      change: '修改密码',
      disable: '关闭密码锁',
      replace: '设置密码',
    },
    results: {
      create: '密码锁已开启',
      change: '密码已修改',
      disable: '密码锁已关闭',
      replace: '密码锁已开启',
    },
    current: '请输入当前密码',
    choose: '请设置密码',
    chooseNew: '请设置新密码',
    hint: '{{min}} 到 {{max}} 位数字。',
    replaceHint:
      '设置之前密码锁处于关闭状态。请输入 {{min}} 到 {{max}} 位数字。',
    confirm: '请再输入一次',
    startAgain: '重新设置',
    mismatch: '两次输入的密码不一致，请重试。',
    saveFailed: '密码未能保存，请重试。',
    removeFailed: '未能关闭密码锁，请重试。',
  },
  recovery: {
    signedOutTitle: '你还没有登录',
    byEmail: '如果忘记密码，可以用发送到 {{email}} 的验证码解锁。',
    resetOnly: '没有账号时，忘记密码只能抹掉本机数据。登录是免费的。',
  },
  forgot: {
    title: '忘记密码？',
    message: '验证这些数据属于你，或者重新开始。',
    noOwner: '这些数据没有关联账号，只能抹掉后重新开始。',
    unknownOwner:
      '数据无法打开，因此无法确认它属于哪个账号。抹掉之前，请先重启或更新 Tallyjar 再试。',
    signIn: '通过邮箱解锁',
    signInDetail: '向你的账号发送验证码，数据全部保留。',
    resetDetail: '抹掉本机的数据和密码，备份不受影响。',
  },
};
