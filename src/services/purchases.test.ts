import { expect, it, vi } from 'vitest';

import { createTestDatabase } from '@/storage/testing/test-library';

import { showsAds } from './ads';
import { createLocalPurchases, createProActions } from './purchases';

it('unlocks Pro on a purchase, and restores it only afterwards', async () => {
    const db = createTestDatabase();
    const unlock = vi.fn();
    const pro = createProActions(createLocalPurchases(db), unlock);
    expect(await pro.restore()).toBe(false);
    expect(unlock).not.toHaveBeenCalled();

    expect(await pro.buy()).toBe(true);
    expect(await createProActions(createLocalPurchases(db), unlock).restore()).toBe(true);
    expect(unlock).toHaveBeenCalledTimes(2);
});

it('stays free when the purchase is cancelled or fails', async () => {
    const unlock = vi.fn();
    const buyWith = (purchase) =>
        createProActions({ ...createLocalPurchases(createTestDatabase()), purchase }, unlock).buy();

    expect(await buyWith(async () => undefined)).toBe(false);
    await expect(buyWith(() => Promise.reject(new Error('Card declined')))).rejects.toThrow('Card declined');
    expect(unlock).not.toHaveBeenCalled();
});

it('shows ads to free listeners only', () => {
    expect(showsAds({ isPro: false, adsEnabled: true })).toBe(true);
    expect(showsAds({ isPro: true, adsEnabled: true })).toBe(false);
});
