import { BLOG_NOTICE, preferWrittenLinks } from '../blog-posts';
import type { SiteRule } from '../site-rule';

export const wordPress: SiteRule = {
    name: 'WordPress',
    hosts: ['wordpress.com'],
    markers: ['content="WordPress', '/wp-content/', 'class="entry-content'],
    hints: { drop: ['.sharedaddy', '#jp-post-flair', '.jp-relatedposts', '.wpcnt', '.wpa', '#comments'] },
    asideTitle: BLOG_NOTICE,
    refine: ({ kind }, page) =>
        kind === 'chapter' ? preferWrittenLinks(page, ['.entry-content', '.post-content']) : undefined,
};
