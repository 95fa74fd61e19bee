import { expect, test } from 'vitest';

import { formatClock } from './format-clock';

test('times read as on a player', () => {
    expect([-1, 7, 59.6, 750, 3723].map(formatClock)).toEqual(['0:00', '0:07', '1:00', '12:30', '1:02:03']);
});
