import type { PageTransport } from '@/import/fetch/page-transport';

/** A phone fetches pages itself. */
export const pageTransport: PageTransport = async (request, signal) => {
    const { createAxiosTransport } = await import('@/import/fetch/axios-transport');
    // The system's HTTP cache would answer for days with a contents page that lacks the new chapters.
    const headers = { 'Cache-Control': 'no-cache', ...request.headers };
    return createAxiosTransport()({ ...request, headers }, signal);
};
