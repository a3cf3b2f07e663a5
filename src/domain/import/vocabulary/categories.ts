import type {CategoryType} from '../../../types/records';
import type {BuiltInId} from '../../builtInRecords';
import {compileTerms, normalizeTerm} from './terms';

// What banks and wallets call the built-in categories. The first match wins.
const TERMS_BY_CATEGORY_ID: Partial<Record<BuiltInId, string>> = {
  'category.expense.groceries': `grocer*, supermar*, lebensmittel, alimentation, boodschappen, супермаркет*, 日用, 超市, 买菜`,
  'category.expense.food': `food, dining, restaura*, eating out, coffee*, cafe*, takeaway*, gastronomie, comida, ресторан*,
    фастфуд, 餐饮, 餐飲, 美食, 三餐, 食費, 식비`,
  'category.expense.transport': `transport*, transit, fuel, =gas, gasoline, parking, taxi, auto, automotive, mobilität,
    транспорт, такси, 交通, 爱车, 교통`,
  'category.expense.shopping': `shopping, clothing, merchandise, electronics, kleidung, compras, 购物, 購物, 服饰, 数码, 衣服, 쇼핑`,
  'category.expense.housing': `rent, mortgage, housing, =home, miete, wohnen, loyer, logement, vivienda, 住房, 房租, 家居, 住宅`,
  'category.expense.phone': `phone, internet, telefon*, téléphon*, связь, 通讯, 话费, 通信`,
  'category.expense.utilities': `utilities, bills, electricity, strom, жкх, 缴费, 水电, 光熱`,
  'category.expense.health': `health*, medical, pharmacy, doctor, gesundheit, santé, salud, saúde, аптек*, 医疗, 醫療, 健康`,
  'category.expense.education': `education, tuition, bildung, educación, educação, 教育`,
  'category.expense.fun': `entertainment, leisure, freizeit, loisirs, ocio, lazer, развлечения, 娱乐, 娛樂, 休闲, 娯楽`,
  'category.expense.travel': `travel, hotel*, holiday*, vacation, airfare, reisen, voyage*, viaje*, 旅游, 旅行, 酒店`,
  'category.expense.gifts': `gift*, donation*, geschenk*, cadeau*, 红包, 人情, 捐赠`,
  'category.expense.children': `kids, child*, baby, kinder, enfants, 母婴, 亲子`,
  'category.expense.pets': `pet, pets, haustier*, 宠物`,
  'category.expense.fees': `fee, fees, gebühr*, frais, 手续费, 手数料`,
  'category.expense.other': `=general, uncategori*, misc*, sonstige*, 其他, 未分类, 未分類`,
  'category.income.salary': `salary, paycheck, payroll, wages, gehalt, lohn, salaire, nómina, зарплата, 工资, 薪資, 給与, 급여`,
  'category.income.investment': `interest, dividend*, invest*, zinsen, 理财, 利息`,
  'category.income.gifts': `gift*, 红包`,
  'category.income.refund': `refund*, erstattung, remboursement, 退款, 返金`,
  'category.income.other': `=income, =general, uncategori*, misc*, sonstige*, ready to assign, =收入, 其他, 未分类, 未分類`,
};

const CATEGORY_PATTERNS = Object.entries(TERMS_BY_CATEGORY_ID).map(
  ([id, terms]) => ({
    id,
    pattern: compileTerms(terms),
  }),
);

export function findBuiltInCategoryId(
  type: CategoryType,
  name: string,
): string | undefined {
  const term = normalizeTerm(name);
  return CATEGORY_PATTERNS.find(
    ({id, pattern}) => id.startsWith(`category.${type}.`) && pattern.test(term),
  )?.id;
}
