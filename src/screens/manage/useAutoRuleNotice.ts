export function useAutoRuleNotice(): void {}
