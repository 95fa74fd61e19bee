import { type ChildNode, Document, type Element, type ParentNode, type Text } from 'domhandler';
import { decodeHTML } from 'entities/decode';
import type { Handler } from 'htmlparser2';

import { ImportError } from '../../import-error';
import { MAX_NESTING } from '../limits';
import type { Shortcuts } from './tag-scanner';

const DEEPEST_TREE = 256;
const NO_CHILDREN: readonly ChildNode[] = [];

type TreeBuilder = Pick<Shortcuts, 'onText' | 'onLeaf'> & { document: Document; handler: Partial<Handler> };

/**
 * Builds the tree that css-select and domutils read. Its nodes are plain objects in domhandler's shape, which an engine
 * with no JIT makes much faster than that library's classes. Like a browser, it makes siblings of elements that
 * nest too deeply, so that any later walk may recurse.
 */
export function createTreeBuilder(attributesOfTag: (isImplied: boolean) => Element['attribs']): TreeBuilder {
    const document = new Document([]);
    let parent: ParentNode = document;
    let last: ChildNode | null = null;
    let depth = 0;
    let openTags = 0;

    function append(node: ChildNode): void {
        if (last) {
            last.next = node;
            parent.children.push(node);
        } else {
            // Most elements have one child, and a first `push` would reserve room for many.
            parent.children = [node];
        }
        last = node;
    }

    function leave(): void {
        last = parent as Element;
        parent = last.parent!;
        depth -= 1;
    }

    function open(name: string, isImplied: boolean): void {
        if (++openTags > MAX_NESTING) {
            const limit = MAX_NESTING.toLocaleString('en');
            throw new ImportError('too-large', `The page's markup is nested more than ${limit} levels deep.`);
        }
        if (depth === DEEPEST_TREE) {
            leave();
        }
        const attribs = attributesOfTag(isImplied);
        const type = name === 'script' || name === 'style' ? name : 'tag';
        const element = {
            type,
            name,
            attribs,
            children: NO_CHILDREN,
            parent,
            prev: last,
            next: null,
        } as unknown as Element;
        append(element);
        parent = element;
        last = null;
        depth += 1;
    }

    function close(): void {
        openTags -= 1;
        if (depth > openTags || depth === DEEPEST_TREE) {
            leave();
        }
    }

    function onText(raw: string): void {
        const data = raw.includes('&') && (parent.type as string) !== 'script' ? decodeHTML(raw) : raw;
        if ((last?.type as string) === 'text') {
            (last as Text).data += data;
        } else {
            append({ type: 'text', data, parent, prev: last, next: null } as unknown as Text);
        }
    }

    function onLeaf(name: string, text: string): boolean {
        const around = (parent as Element).name;
        const staysInside = around === 'div' || around === 'li' || (around === 'p' && name !== 'p');
        if (!staysInside || openTags !== depth) {
            return false;
        }
        open(name, false);
        if (text) {
            onText(text);
        }
        close();
        return true;
    }

    const handler: Partial<Handler> = {
        onopentag: (name, _unparsed, isImplied) => open(name, isImplied),
        onclosetag: close,
    };
    return { document, handler, onText, onLeaf };
}
