export function storyRoute(id: string) {
    return { pathname: '/story/[id]', params: { id } } as const;
}

export function storySettingsRoute(id: string) {
    return { pathname: '/story/[id]/settings', params: { id } } as const;
}
