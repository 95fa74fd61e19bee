const { readFileSync } = require('node:fs');

const tailwind = require('@tailwindcss/postcss');
const postcss = require('postcss');
const { compile } = require('react-native-css/compiler');

module.exports = async () => {
    const { css } = await postcss([tailwind()]).process(readFileSync('global.css', 'utf8'), { from: 'global.css' });
    process.env.PHONE_STYLES = JSON.stringify(compile(css, {}).stylesheet());
};
