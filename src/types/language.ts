export type Language = 'en' | 'zh-Hans';
