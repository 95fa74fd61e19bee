import type { ChildNode, Document, Element, ParentNode } from 'domhandler';

import { PLAIN_BREAK } from '../../text/scene-break';
import { endsSentence } from '../../text/sentence-ends';
import { undoHardWraps } from '../../text/undo-hard-wraps';
import { isText, textOf } from '../dom';
import { stylesOf } from './css-rules';
import { createDrawnTextReader } from './drawn-text';
import { dropCapOf, isDividerImage, isFootnoteLink, writeRuby, writeSuperscript } from './inline-forms';
import type { Box, Layout, Line, PageLink, Zone } from './layout';
import { LineWriter } from './line-writer';
import { createLookReader, type Look } from './stylesheet';
import { cellSeparator, dataCells } from './table-rows';
import { demoteOverlongHeading, holdsPassages, holdsTypedText, LONGEST_INLINE, type TagKind, TAGS } from './tags';
import { createZoneReader, isWeaklyNamed } from './zones';

const LONGEST_ADDRESS = 2000;

/** `boxed` elements become boxes whatever their tag, and `dropped` ones are never story. */
type Chosen = { boxed?: Element[]; dropped?: Element[] };

export function layOut(document: Document, html: string, chosen: Chosen = {}): Layout {
    const writer = new LineWriter();
    const links: PageLink[] = [];
    const boxes: Box[] = [];
    const controls: Layout['controls'] = new Map();
    const zoneOf = createZoneReader();
    const css = stylesOf(html);
    const lookOf = createLookReader(css);
    const drawnTextOf = createDrawnTextReader(css);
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

    function writeText(data: string): void {
        if (!keepsLineEnds || !data.includes('\n')) {
            writer.write(data);
            return;
        }
        const paragraphs = undoHardWraps(data);
        const writeSpace = (space: string) => (space.includes('\n') ? breakLine() : writer.write(space));
        writeSpace(data.slice(0, data.length - data.trimStart().length));
        paragraphs.forEach((paragraph, index) => {
            writer.write(paragraph);
            writeSpace(index < paragraphs.length - 1 ? '\n' : data.slice(data.trimEnd().length));
        });
    }

    function visitChildren(parent: ParentNode): void {
        for (let node: ChildNode | null | undefined = parent.children[0]; node; node = node.next) {
            if (isText(node)) {
                // Most text nodes are the white space between blocks.
                if (!isMuted && (writer.text || node.data.trim())) {
                    writeText(node.data);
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
        const outer = box;
        const outerRole = role;
        box = newBox(element, outer, zone);
        role = kind === 'heading' ? 'heading' : role;
        const cells = element.name === 'tr' ? dataCells(element) : null;
        if (cells) {
            visitRow(cells);
        } else {
            visitStyled(element, kind, holdsTypedText(element) ? { ...look, keepsLineEnds: true } : look);
        }
        writer.endLine(box, role);
        box.endLine = writer.lines.length;
        box.endLink = links.length;
        if (kind === 'heading') {
            demoteOverlongHeading(writer.lines.slice(box.firstLine));
        }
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
        } else if (drawnTextOf && !isMuted) {
            writer.write(drawnTextOf(element, 'before'));
            visitChildren(element);
            writer.write(drawnTextOf(element, 'after'));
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
        } else if (!isMuted) {
            writer.writeNoteMark(text);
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
        // Drop caps and glosses are styled as blocks too, so only a whole sentence is believed to be one.
        const isStyledLine = look.block === true && element.name === 'span' && endsSentence(textOf(element));
        const isBlock =
            kind === 'block' ||
            isStyledLine ||
            kind === 'heading' ||
            boxed.has(element) ||
            (isJunk && holdsPassages(element));
        if (isBlock && !isInRow && !isMuted) {
            visitBox(element, kind, zone, look);
        } else if (isMuted || (isJunk && !(zone === 'furniture' && isWeaklyNamed(element)))) {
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
