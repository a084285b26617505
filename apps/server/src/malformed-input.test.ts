import { endpoints } from '@care/domain/api/endpoints';
import { errorStatusCodes } from '@care/domain/api/errors';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { PRIVATE_TEXT } from '../test/endpoint-inputs.ts';
import {
  buildValidInput,
  createEndpointScenario,
  ENDPOINT_GROUPS,
  sendInput,
} from '../test/endpoint-scenario.ts';

const SEED = 2027;
const RUNS_PER_FIELD = 6;
const RUNS_PER_BODY = 6;

const BOUNDARY_NUMBERS = [0, -1, 0.5, 1e-300, 2 ** 15, 2 ** 31, 2 ** 53 - 1, 2 ** 63, 1e308];
const BOUNDARY_DATES = ['0000-01-01', '1900-01-01', '2027-02-30', '2027-13-01', '2199-12-31'];
const BOUNDARY_INSTANTS = [
  ...BOUNDARY_DATES.map((date) => `${date}T23:59:59.999Z`),
  '2027-01-05T24:00:00Z',
  '2027-01-05T10:00:00+99:00',
];
const BOUNDARY_TEXTS = [
  '',
  ' ',
  '__proto__',
  'constructor',
  '00000000-0000-0000-0000-000000000000',
  ...[
    '\u0000',
    '\ud800',
    '\'"\\',
    ' & | !(:*',
    '%_',
    '\r\nX: y',
    '@example.com',
    '😀',
    'x'.repeat(6000),
  ].map((suffix) => PRIVATE_TEXT + suffix),
];
const WRONG_TYPES = [
  undefined,
  null,
  true,
  1,
  PRIVATE_TEXT,
  [],
  [null],
  [[PRIVATE_TEXT]],
  {},
  { [PRIVATE_TEXT]: PRIVATE_TEXT },
  { length: 1 },
];

function listBoundaryValues(validValue) {
  if (typeof validValue === 'number') return BOUNDARY_NUMBERS;
  if (/^\d{4}-\d\d-\d\d$/.test(validValue)) return BOUNDARY_DATES;
  if (/^\d{4}-\d\d-\d\dT/.test(validValue)) return BOUNDARY_INSTANTS;
  if (typeof validValue === 'string') return BOUNDARY_TEXTS;
  return [...BOUNDARY_NUMBERS, ...BOUNDARY_DATES, ...BOUNDARY_INSTANTS, ...BOUNDARY_TEXTS];
}

/** Returns the path and the value of each property, at any depth. */
function listFields(value, parentPath) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, validValue]) => {
    const path = [...parentPath, key];
    return [{ path, validValue }, ...listFields(validValue, path)];
  });
}

function replaceField(input, path, value) {
  const copy = structuredClone(input);
  const parent = path.slice(0, -1).reduce((object, key) => object[key], copy);
  // A URL cannot encode an unpaired surrogate.
  parent[path.at(-1)] = path[0] === 'body' ? value : String(value).toWellFormed();
  return copy;
}

/** Sends the owner's valid input after `changeInput`, and checks the response. */
async function checkResponse(scenario, endpointName, changeInput) {
  const { owner, executeSql } = scenario;
  await executeSql('delete from rate_limits');
  const input = changeInput(await buildValidInput(scenario, endpointName, owner));

  const { statusCode, text } = await sendInput(
    scenario,
    endpointName,
    input,
    owner.tokens.accessToken,
  );

  expect(statusCode, endpointName).toBeLessThan(500);
  if (statusCode >= 400) {
    expect(errorStatusCodes[JSON.parse(text).errorCode], endpointName).toBe(statusCode);
  }
  // A push reports a rejected record in a 200 response.
  if (text.includes('"errorCode"')) expect(text, endpointName).not.toContain(PRIVATE_TEXT);
}

describe.each(ENDPOINT_GROUPS)('%s', { timeout: 300_000 }, (_title, endpointNames) => {
  test('one wrong field causes no server error and no echo', async () => {
    const scenario = await createEndpointScenario();

    for (const endpointName of endpointNames) {
      const validInput = await buildValidInput(scenario, endpointName, scenario.owner);
      const fields = ['params', 'query', 'body'].flatMap((part) =>
        listFields(validInput[part], [part]),
      );

      for (const [index, { path, validValue }] of fields.entries()) {
        const wrongValue = fc.oneof(
          fc.constantFrom(...listBoundaryValues(validValue)),
          fc.constantFrom(...WRONG_TYPES),
        );
        const property = fc.asyncProperty(fc.constant(path), wrongValue, (_path, value) =>
          checkResponse(scenario, endpointName, (input) => replaceField(input, path, value)),
        );
        await fc.assert(property, { seed: SEED + index, numRuns: RUNS_PER_FIELD });
      }
    }
  });

  test('an arbitrary body causes no server error and no echo', async () => {
    const scenario = await createEndpointScenario();
    const arbitraryBody = fc.record({
      content: fc.oneof(
        fc.json(),
        fc.uint8Array(),
        fc.constantFrom(
          '',
          'null',
          `{"text": "${PRIVATE_TEXT}`,
          `{"__proto__": "${PRIVATE_TEXT}"}`,
        ),
        fc.constant('['.repeat(20_000) + ']'.repeat(20_000)),
      ),
      contentType: fc.oneof(
        { weight: 3, arbitrary: fc.constant('application/json') },
        fc.constantFrom('text/plain', `application/${PRIVATE_TEXT}`, ';'),
      ),
    });

    for (const [index, endpointName] of endpointNames.entries()) {
      if (endpoints[endpointName].method === 'GET') continue;
      const property = fc.asyncProperty(arbitraryBody, (body) =>
        checkResponse(scenario, endpointName, (input) => ({ ...input, ...body })),
      );
      await fc.assert(property, { seed: SEED + index, numRuns: RUNS_PER_BODY });
    }
  });
});
