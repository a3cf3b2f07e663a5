import type {Translations} from '../en';

export const recovery: Translations['recovery'] = {
  title: '无法打开你的数据',
  unreadable: '手机存储没有响应，数据没有被改动。请重试，或重启手机。',
  corrupt:
    '部分数据已损坏，数据没有被改动。请先把能读取的内容存为备份文件，重置后再从该文件恢复。',
  newerFormat:
    '这些数据由更新版本的 Tallyjar 保存，请更新应用后再打开。数据没有被改动。',
  exportBackup: '把能读取的数据存为备份',
  exportRaw: '导出原始数据',
  exportFailed: '导出失败，请重试。',
  reset: '重置本机数据',
  resetTitle: '抹掉本机的全部数据？',
  resetMessage: '此操作无法撤销。备份文件和云端备份不受影响。',
  resetConfirm: '抹掉',
  writeFailed: '最近的修改还没有保存。请清理存储空间，并保持 Tallyjar 打开。',
  eraseFailed: '未能抹掉数据。请重启手机后再试。',
  missingRecord: {
    title: '内容已不存在',
    message: '它已被删除，可能是在另一部手机上操作的。',
  },
  crashTitle: '出了点问题',
  crashMessage: '已保存的内容都还在，重新启动即可继续。',
  restart: '重新启动',
};
