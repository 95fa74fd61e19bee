// The real routes, drawn with React Native's own components and the stylesheet that phones get.
import { readdirSync } from 'node:fs';

import { afterEach, beforeAll, beforeEach, expect, jest, test } from '@jest/globals';
import { router } from 'expo-router';
import { act, fireEvent, renderRouter, screen, within } from 'expo-router/testing-library';
import { getSharedPayloads } from 'expo-sharing';
import { Modal, StyleSheet } from 'react-native';
import { colorScheme } from 'react-native-css/native';

import { redirectSystemPath } from '@/app/+native-intent';
import { database } from '@/runtime/database';
import { player } from '@/runtime/player';
import { saveShelf } from '@/storage/shelf-storage';
import { addTestStory } from '@/storage/testing/test-library';
import { showNotice } from '@/stores/notice-store';
import { PALETTES } from '@/styles/palette';

const TEXT = 'The ferry left at dawn. “Wait,” said Aelwyn, and nobody waited.';

const ROUTES = readdirSync('src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !/[_+]/.test(file))
    .map(
        (file) => `/${file.replaceAll('\\', '/')}`.replace(/\/\(tabs\)|\/index|\.tsx/g, '').replace('[id]', 's') || '/',
    );

const errors = jest.spyOn(console, 'error');
const seek = jest.spyOn(player, 'seek').mockImplementation(() => {});

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function open(path) {
    await act(async () => router.navigate(path));
    await settle();
}

/** Text outside a Text is an error on a phone, though a browser draws it. */
function looseText(node) {
    const isText = node.type === 'Text';
    return (node.children ?? []).flatMap((child) => {
        return typeof child === 'string' ? (isText ? [] : [child]) : looseText(child);
    });
}

beforeAll(async () => {
    await addTestStory(database, 's', [TEXT, null]);
    await saveShelf(database, 'bedtime', 'Bedtime');
    await player.open({ storyId: 's', play: false });
});

beforeEach(async () => {
    jest.clearAllMocks();
    renderRouter('src/app');
    await screen.findByLabelText('Add a story', {}, { timeout: 10_000 });
});

afterEach(() => expect(errors).not.toHaveBeenCalled());

test.each(ROUTES)('%s opens', async (path) => {
    await open(path);

    expect(screen).toHavePathname(path);
    expect(screen.queryByText('Something went wrong')).toBeNull();
    expect(looseText({ children: [screen.toJSON()].flat() })).toEqual([]);
});

test('what is on screen follows a change to dark and back', () => {
    const card = () => StyleSheet.flatten(screen.getByTestId('mini-player').props.style).backgroundColor;

    act(() => colorScheme.set('dark'));
    expect(card()).toBe(PALETTES.dark.card);
    act(() => colorScheme.set('light'));
    expect(card()).toBe(PALETTES.light.card);
});

test('a press plays from the word that was touched', async () => {
    await open('/player');
    fireEvent(screen.getByText(/^nobody\s*$/), 'touchStart');
    fireEvent.press(screen.getByTestId('paragraph'));

    expect(seek.mock.calls).toEqual([[TEXT.indexOf('nobody'), { play: true }]]);
});

test('a tap on the slider seeks once, though its three events come together', async () => {
    await open('/player');
    const { props } = screen.getByLabelText('Position in chapter');
    act(() => {
        props.onRNCSliderSlidingStart({ nativeEvent: { value: 0 } });
        props.onRNCSliderValueChange({ nativeEvent: { value: 0.5 } });
        props.onRNCSliderSlidingComplete({ nativeEvent: { value: 0.5 } });
    });

    expect(seek.mock.calls).toEqual([[Math.round(TEXT.length / 2)]]);
});

test('a sheet shows the notices that come while it is open, and no earlier one', async () => {
    await open('/player');
    act(() => showNotice('Before'));
    fireEvent.press(screen.getByLabelText(/^Speed /));
    await settle();
    const sheet = within(screen.UNSAFE_getByType(Modal));
    expect(sheet.queryByText('Before')).toBeNull();

    act(() => showNotice('During'));
    expect(sheet.getByText('During')).toBeTruthy();
});

test('text from the share sheet becomes a story', async () => {
    getSharedPayloads.mockReturnValueOnce([{ shareType: 'text', value: `${TEXT} `.repeat(10) }]);
    await open(redirectSystemPath({ path: 'webnovelaudioreader.dev://expo-sharing' }));
    fireEvent.changeText(screen.getByLabelText('Title'), 'The Ferry');
    fireEvent.press(screen.getByLabelText('Preview'));
    fireEvent.press(await screen.findByLabelText('Confirm and listen'));
    await screen.findByLabelText('Story settings');
    await settle();

    expect(player.store.getState().story.title).toBe('The Ferry');
});
