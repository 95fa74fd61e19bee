import type { PageTransport } from '@/import/fetch/page-transport';

/** A phone fetches pages itself. */
export const pageTransport: PageTransport = async (request, signal) => {
    const { createAxiosTransport } = await import('@/import/fetch/axios-transport');
    return createAxiosTransport()(request, signal);
};
