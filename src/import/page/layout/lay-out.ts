import type { ChildNode, Document, Element, ParentNode } from 'domhandler';

import { PLAIN_BREAK } from '../../text/scene-break';
import { undoHardWraps } from '../../text/undo-hard-wraps';
import { isText, textOf } from '../dom';
import { dropCapOf, isDividerImage, isFootnoteLink, writeRuby, writeSuperscript } from './inline-forms';
import type { Box, Layout, Line, PageLink, Zone } from './layout';
import { LineWriter } from './line-writer';
import { createLookReader, type Look } from './stylesheet';
import { cellSeparator, dataCells } from './table-rows';
import { createZoneReader } from './zones';

type TagKind = 'block' | 'heading' | 'italic' | 'bold' | 'control' | 'unseen';

const TAGS = new Map<string, TagKind>();
for (const [kind, names] of Object.entries({
    block: 'p div li ul ol dl dt dd table tbody thead tfoot tr td th caption blockquote pre center section article aside main header footer nav form fieldset legend figure figcaption details summary address dialog hgroup body html',
    heading: 'h1 h2 h3 h4 h5 h6',
    italic: 'i em cite',
    bold: 'b strong',
    control: 'meta link base title script select button input iframe',
    unseen: 'style svg template noscript textarea audio video object canvas map rt rp',
})) {
    names.split(' ').forEach((name) => TAGS.set(name, kind as TagKind));
}

const LONGEST_INLINE = 400;
const LONGEST_ADDRESS = 2000;

/** `boxed` elements become boxes whatever their tag, and `dropped` ones are never story. */
type Chosen = { boxed?: Element[]; dropped?: Element[] };

/** Finds the `style` elements without walking the tree, since a rule may come after the text that it hides. */
function stylesOf(html: string): string {
    const sheets = [...html.matchAll(/<style\b([^<>]*)>([^<]*)/gi)];
    const isInUse = ({ index, 1: attributes }: RegExpExecArray) =>
        !/media=["']?print/i.test(attributes!) &&
        !/(?:<noscript>\s*|['"`])$/i.test(html.slice(Math.max(0, index - 24), index));
    return sheets.flatMap((sheet) => (isInUse(sheet) ? [sheet[2]] : [])).join('\n');
}

/** An inline element that holds whole passages is judged as a box, since it may turn out to be the story. */
function holdsPassages(element: Element): boolean {
    return (
        element.children.some((child) => TAGS.get((child as Element).name) === 'block') ||
        textOf(element).length > LONGEST_INLINE
    );
}

export function layOut(document: Document, html: string, chosen: Chosen = {}): Layout {
    const writer = new LineWriter();
    const links: PageLink[] = [];
    const boxes: Box[] = [];
    const controls: Layout['controls'] = new Map();
    const zoneOf = createZoneReader();
    const lookOf = createLookReader(stylesOf(html));
    const boxed = new Set(chosen.boxed);
    const dropped = new Set(chosen.dropped);

    let box = newBox(null, null, null);
    let role: Line['role'] = null;
    let keepsLineEnds = false;
    let isInRow = false;
    let isMuted = false;

    function newBox(element: Element | null, parent: Box | null, zone: Zone | null): Box {
        const firstLine = writer.lines.length;
        const made = {
            element,
            parent,
            children: [],
            zone,
            firstLine,
            endLine: 0,
            firstLink: links.length,
            endLink: 0,
        };
        parent?.children.push(made);
        boxes.push(made);
        return made;
    }

    function breakLine(): void {
        if (isInRow) {
            writer.write(' ');
        } else if (!isMuted) {
            writer.endLine(box, role);
        }
    }

    function writeText(data: string, parent: ParentNode): void {
        // A long run of text with blank lines in it is laid out by a stylesheet in another file.
        const isTyped = data.length > 1500 && (parent as Element).name !== 'p' && /\S\s?\n\s?\n\s{0,4}\S/.test(data);
        if (!(keepsLineEnds || isTyped) || !data.includes('\n')) {
            writer.write(data);
            return;
        }
        const paragraphs = undoHardWraps(data);
        const [before, after] = [data.length - data.trimStart().length, data.trimEnd().length];
        const edge = (space: string) => (space.includes('\n') ? breakLine() : writer.write(space));
        edge(data.slice(0, before));
        paragraphs.forEach((paragraph, index) => {
            writer.write(paragraph);
            edge(index < paragraphs.length - 1 ? '\n' : data.slice(after));
        });
    }

    function visitChildren(parent: ParentNode): void {
        for (let node: ChildNode | null | undefined = parent.children[0]; node; node = node.next) {
            if (isText(node)) {
                // Most text nodes are the white space between blocks.
                if (!isMuted && (writer.text || node.data.trim())) {
                    writeText(node.data, parent);
                }
            } else if ((node as Element).attribs) {
                visit(node as Element);
            }
        }
    }

    function visitRow(cells: Element[]): void {
        isInRow = true;
        for (const cell of cells) {
            if (writer.text && textOf(cell)) {
                writer.attach(cellSeparator(writer.tail, cells.length));
            }
            visit(cell);
        }
        isInRow = false;
    }

    function visitBox(element: Element, kind: TagKind | undefined, zone: Zone | null, look: Look): void {
        writer.endLine(box, role);
        const [outer, outerRole] = [box, role];
        box = newBox(element, outer, zone);
        role = kind === 'heading' ? 'heading' : role;
        const cells = element.name === 'tr' ? dataCells(element) : null;
        if (cells) {
            visitRow(cells);
        } else {
            visitStyled(element, kind, look);
        }
        writer.endLine(box, role);
        box.endLine = writer.lines.length;
        box.endLink = links.length;
        box = outer;
        role = outerRole;
    }

    function visitStyled(element: Element, kind: TagKind | undefined, look: Look): void {
        const emphasis = kind === 'italic' || look.italic ? 'italic' : kind === 'bold' || look.bold ? 'bold' : null;
        const keptLineEnds = keepsLineEnds;
        keepsLineEnds ||= look.keepsLineEnds === true || element.name === 'pre';
        if (emphasis) {
            writer.openSpan(emphasis);
        }
        if (element.name === 'a' && (element.attribs.href?.length ?? Infinity) <= LONGEST_ADDRESS) {
            visitLink(element, element.attribs.href!);
        } else {
            visitChildren(element);
        }
        if (emphasis) {
            writer.closeSpan();
        }
        keepsLineEnds = keptLineEnds;
    }

    function visitLink(element: Element, href: string): void {
        const text = textOf(element);
        links.push({ element, href, text, box, line: writer.lines.length });
        if (text.length > LONGEST_INLINE * 3) {
            // A link that was never closed.
            visitChildren(element);
        } else if (text.length > 5 || !isFootnoteLink(href, text)) {
            writer.openSpan('link', href);
            visitChildren(element);
            writer.closeSpan();
        }
    }

    /** Handles the tags that stand for something other than their children. Returns false for any other. */
    function writeSpecial(element: Element): boolean {
        switch (element.name) {
            case 'br':
                breakLine();
                return true;
            case 'img':
                writer.write(dropCapOf(element));
                return !isDividerImage(element) || writeSceneBreak();
            case 'hr':
                return writeSceneBreak();
            case 'ruby':
                writeRuby(writer, element);
                return true;
            case 'sup':
                return writeSuperscript(writer, element);
            default:
                return false;
        }
    }

    function writeSceneBreak(): true {
        if (!isInRow) {
            writer.endLine(box, role);
            writer.write(PLAIN_BREAK);
            writer.endLine(box, 'sceneBreak');
        }
        return true;
    }

    function visit(element: Element): void {
        const kind = TAGS.get(element.name);
        if (kind === 'control') {
            const known = controls.get(element.name) ?? [];
            controls.set(element.name, known);
            known.push(element);
        }
        if (kind === 'control' || kind === 'unseen') {
            return;
        }
        const look = lookOf(element);
        const zone = dropped.has(element) ? 'dropped' : look.hidden ? 'hidden' : zoneOf(element);
        const isJunk = zone !== null && zone !== 'system';
        const isBlock =
            kind === 'block' || kind === 'heading' || boxed.has(element) || (isJunk && holdsPassages(element));
        if (isBlock && !isInRow && !isMuted) {
            visitBox(element, kind, zone, look);
        } else if (isJunk || isMuted) {
            // Its words are left out, but its links are still wanted.
            const wasMuted = isMuted;
            isMuted = true;
            visitStyled(element, kind, look);
            isMuted = wasMuted;
        } else if (!writeSpecial(element)) {
            visitStyled(element, kind, look);
        }
    }

    visitChildren(document);
    writer.endLine(box, role);
    box.endLine = writer.lines.length;
    box.endLink = links.length;
    return { root: box, boxes, lines: writer.lines, links, controls };
}
