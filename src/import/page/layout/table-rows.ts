import type { Element } from 'domhandler';

import { isPlainElement, isText } from '../dom';

const LONGEST_CELL = 400;
const MOST_NODES_IN_A_CELL = 40;

/** A cell with a few words in it holds data. One with paragraphs or another table is part of the page's layout. */
function holdsData(cell: Element): boolean {
    let length = 0;
    let lines = 0;
    const waiting = [...cell.children];
    for (let seen = 0; waiting.length > 0; seen++) {
        const node = waiting.pop()!;
        if (isText(node)) {
            length += node.data.trim().length;
        } else if (isPlainElement(node)) {
            lines += node.name === 'table' ? Infinity : node.name === 'p' || node.name === 'br' ? 1 : 0;
            node.children.forEach((child) => waiting.push(child));
        }
        if (length > LONGEST_CELL || lines > 1 || seen > MOST_NODES_IN_A_CELL) {
            return false;
        }
    }
    return true;
}

/** The cells of a row that reads as one line, or null. */
export function dataCells(row: Element): Element[] | null {
    const cells = row.children.filter(isPlainElement);
    return cells.length > 1 && cells.every(holdsData) ? cells : null;
}

/** What goes between cells: a label and its value read as "HP: 45", and longer rows as "a | b | c". */
export function cellSeparator(lastWords: string, cellCount: number): string {
    if (/[:：]$/.test(lastWords.slice(-1))) {
        return ' ';
    }
    return cellCount === 2 && !lastWords.includes(':') ? (lastWords.endsWith('.') ? ' ' : ': ') : ' | ';
}
