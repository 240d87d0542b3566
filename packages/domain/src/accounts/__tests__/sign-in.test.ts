import fc from 'fast-check';
import { ADDRESS_RATE_LIMITS, getRetryDelayMs, recordRequest } from '../rate-limit';
import { emailSchema, extractCodeDigits } from '../sign-in';

test.each([
  ['  Resident@Lab.Example \n', 'resident@lab.example'],
  ["o'neill+heme@path.lab.example", "o'neill+heme@path.lab.example"],
])('the address %j is read as %j', (input, expected) => {
  expect(emailSchema.parse(input)).toBe(expected);
});

test.each([
  '',
  'resident@lab',
  'a@lab.example, b@lab.example',
  'a@lab.example b@lab.example',
  'a@lab.example\nb@lab.example',
  'Resident <a@lab.example>',
])('%j is not exactly one address', (input) => {
  expect(emailSchema.safeParse(input).success).toBe(false);
});

test('an address longer than 254 characters is refused', () => {
  expect(emailSchema.safeParse(`${'a'.repeat(243)}@lab.example`).success).toBe(false);
});

test.each([
  ['012 345', '012345'],
  ['Your code is 012345. It expires in 10 minutes.', '012345'],
  ['12', '12'],
])('the code in %j is %j', (input, expected) => {
  expect(extractCodeDigits(input)).toBe(expected);
});

test('no sliding window ever holds more admitted requests than its limit', () => {
  const gapsMs = fc.array(fc.integer({ min: 0, max: 1_800_000 }), { minLength: 60 });
  fc.assert(
    fc.property(gapsMs, (gaps) => {
      const admittedTimes: number[] = [];
      let storedTimes: number[] = [];
      let now = 0;
      for (const gapMs of gaps) {
        now += gapMs;
        const isWithinLimits = ADDRESS_RATE_LIMITS.every(
          ({ maxRequestCount, windowMs }) =>
            admittedTimes.filter((time) => time > now - windowMs).length < maxRequestCount,
        );
        expect(getRetryDelayMs(storedTimes, ADDRESS_RATE_LIMITS, now) === 0).toBe(isWithinLimits);
        if (!isWithinLimits) continue;
        admittedTimes.push(now);
        storedTimes = recordRequest(storedTimes, ADDRESS_RATE_LIMITS, now).requestTimes;
      }
    }),
  );
});
