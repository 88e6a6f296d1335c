import { createGroupRules, createNewPasswordRule, parseCode } from './rules';

const translate = key => key;

test.each([
  ['04', '0', '04'],
  ['0', '04', '0'],
  ['004 217', '', '004217'],
  ['००४२१७', '', '004217'],
  ['Valid for 5 minutes: 004217. Mandali', '', '004217'],
  ['12004217', '12', '004217'],
  ['999999004217', '999999', '004217'],
  ['004217', '00', '004217'],
  ['0042179', '004217', '004217'],
])('text %j after code %j gives %j', (text, previousCode, expected) => {
  expect(parseCode(text, previousCode)).toBe(expected);
});

test('a new password is measured in code points', () => {
  const rule = createNewPasswordRule(translate);
  expect(rule.safeParse('😀'.repeat(7)).success).toBe(false);
  expect(rule.safeParse('😀'.repeat(8)).success).toBe(true);
});

test('a join code is normalized', () => {
  expect(createGroupRules(translate, 'member').joinCode.parse(' acde-3467 ')).toBe('ACDE3467');
});
