import { expect, test } from 'vitest';

import { storyParagraphs } from '../text/story-paragraphs';
import { readChapterHtml } from './read-chapter-html';

function marked(html) {
    const { text, marks } = readChapterHtml(html);
    return marks.map(({ kind, start, end }) => `${kind}: ${text.slice(start, end)}`);
}

test.each([
    ['<p><span class="dropcap">R</span>ain fell.</p>', 'Rain fell.'],
    ['<p><img src="r.png" alt="R">ain fell.</p>', 'Rain fell.'],
    ['<p>un<b>be</b><i>liev</i>able <i>and </i>true</p>', 'unbelievable and true'],
    ['<p>lan&shy;tern\u200bs&nbsp; and\n ro\u200dpe</p>', 'lanterns and rope'],
    ['<p><ruby>提灯<rp>(</rp><rt>ちょうちん</rt><rp>)</rp></ruby>を数えた。</p>', '提灯を数えた。'],
    [
        '<p>Two miles<sup><a href="#n1">1</a></sup> on, 4 m<sup>2</sup> by the 1<sup>st</sup>.</p>',
        'Two miles on, 4 m² by the 1st.',
    ],
    ['<p>She left.<span class="para-comment">12</span></p>', 'She left.'],
    ['<p>Her <span class="tooltip">shifu<span class="tooltiptext">teacher</span></span> left.</p>', 'Her shifu left.'],
    ['<p>&lt;Wake up.&gt; 👩‍🌾</p>', '<Wake up.> 👩‍🌾'],
])('keeps words whole in %s', (html, text) => {
    expect(readChapterHtml(html).text).toBe(text);
});

test('keeps italics, bold, headings, scene breaks and system boxes as marks', () => {
    const html = `<style>.c3{font-style:italic}</style><h2>Dusk</h2><p><em>Not</em> <span class="c3">again</span>, <b>no</b>.</p>
        <hr><p>-oOo-</p><div class="system-box">Skill gained.</div><i><p>One.</p><p>Two.</p></i>`;
    expect(marked(html)).toEqual([
        'heading: Dusk',
        'italic: Not again',
        'bold: no',
        'sceneBreak: * * *',
        'system: Skill gained.',
        'italic: One.',
        'italic: Two.',
    ]);
});

test('reads a table as rows', () => {
    const html =
        '<table><tr><th colspan=2>Status</th></tr><tr><td><p>Wit</p></td><td>4</td></tr><tr><td>Luck:</td><td></td><td>2</td></tr><tr><td>Rope</td><td>1</td><td>frayed</td></tr></table>';
    expect(marked(html)).toEqual(['system: Status', 'system: Wit: 4', 'system: Luck: 2', 'system: Rope | 1 | frayed']);
});

test('shows glosses and footnotes, but not as story', () => {
    const content = readChapterHtml(
        '<p>She drew <ruby>Thorn<rt>the old knife</rt></ruby>.</p><ol class="footnotes"><li>A gift. <a href="#r1">↩</a></li></ol>',
    );
    expect(content.text).toBe('She drew Thorn (the old knife).\n\nA gift.');
    expect(storyParagraphs(content)).toEqual(['She drew Thorn.']);
});

test('keeps every reading of a foreign word in an English sentence', () => {
    const word = '<ruby>剣<rt>ken</rt></ruby><ruby>聖<rt>sei</rt></ruby>';
    const content = readChapterHtml(`<p>${word} was his title.</p><p>He was the ${word}.</p>`);
    expect(storyParagraphs(content)).toEqual(['kensei was his title.', 'He was the kensei.']);
});

test('drops notes and navigation, and keeps the notes’ support links', () => {
    const html = `<div class="author-note">Late again, and with a very long excuse. <a href="https://ko-fi.com/wren">Tip</a></div><p>Rain fell.</p>
        <p><a href="https://www.patreon.com/wren">Read ahead</a></p><p><a href="/1">« Previous</a> | <a href="/3">Next »</a></p>`;
    const { text, supportLinks } = readChapterHtml(html);
    expect(text).toBe('Rain fell.');
    expect(supportLinks.map(({ kind }) => kind).sort()).toEqual(['ko-fi', 'patreon']);
});
