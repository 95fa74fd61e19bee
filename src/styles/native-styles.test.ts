// The browser tests never see the stylesheet that phones get, so this compiles it as Metro does.
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import tailwind from '@tailwindcss/postcss';
import postcss from 'postcss';
import { beforeAll, expect, it } from 'vitest';

import { PALETTES } from './palette';

const { compile } = createRequire(import.meta.url)('react-native-css/compiler');

let rules, rootVariables;

beforeAll(async () => {
    const { css } = await postcss([tailwind()]).process(readFileSync('global.css', 'utf8'), { from: 'global.css' });
    const sheet = compile(css, {}).stylesheet();
    rules = new Map(sheet.s);
    rootVariables = new Map(sheet.vr);
});

/** The classes written out in each `className`, apart from those that code picks. */
function classesInComponents() {
    return readdirSync('src', { recursive: true, encoding: 'utf8' })
        .filter((file) => file.endsWith('.tsx') && !file.endsWith('.web.tsx'))
        .flatMap((file) => [...readFileSync(`src/${file}`, 'utf8').matchAll(/[cC]lassName=(?:"|\{`)([^"`$]*)/g)])
        .flatMap(([, names]) => names.split(/\s+/).filter(Boolean));
}

function fullHex(color) {
    return color.length <= 5 ? color.replace(/\w/g, '$&$&') : color;
}

it.each(Object.keys(PALETTES.light))('gives phones both values of %s', (token) => {
    const values = rootVariables.get(token);
    const dark = values.find(([, condition]) => JSON.stringify(condition ?? '').includes('dark')) ?? values[0];
    expect(fullHex(dark[0])).toBe(PALETTES.dark[token]);
    expect(fullHex(values.at(-1)[0])).toBe(PALETTES.light[token]);
});

it('uses only classes that have a style on phones', () => {
    const used = new Set(classesInComponents());
    expect(used.size).toBeGreaterThan(100);
    expect([...used].filter((name) => !rules.has(name) && !name.startsWith('web:'))).toEqual([]);
});

it('uses no line-height class, since phones get none from a named or bracketed one', () => {
    expect(classesInComponents().filter((name) => /^leading-\D/.test(name))).toEqual([]);
});
